import decode from 'heic-decode';
import { expect, test, vi } from 'vitest';
import { mediaFile } from '../../../../../test/support/mediaFiles';
import { bufferSource } from '../source';
import { preparePhoto } from './preparePhoto';

test('photos that arrive together are decoded two at a time', async () => {
  const { all } = decode;
  let [open, most] = [0, 0];
  vi.spyOn(decode, 'all').mockImplementation((input) => {
    most = Math.max(most, (open += 1));
    return all(input);
  });
  const source = bufferSource(mediaFile('portrait.heic'));
  await Promise.all(
    Array.from({ length: 5 }, () => preparePhoto(source, 'image/heic').then(() => (open -= 1))),
  );
  expect(most).toBeOneOf([1, 2]);
});

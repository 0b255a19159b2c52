import { limits } from '@domain/limits';
import { captureActions } from '@/data/outbox/captureActions';
import { recordingOf } from './pickedFile';

const picked = (name: string, mimeType: string | null, sizeBytes = 1) =>
  recordingOf({ uri: 'file:///a', name, mimeType, sizeBytes });

test.each([
  ['IMG_1.HEIC', null, 'photo'],
  ['voicemail.m4a', 'application/octet-stream', 'audio'],
  ['voice.webm', 'audio/webm', 'audio'],
  ['lake', 'video/quicktime', 'video'],
  ['drawing.svg', 'image/svg+xml', 'upload'],
  ['mp4', null, 'upload'],
])('%s (%s) is a memory of kind %s', (name, mimeType, kind) => {
  expect(picked(name, mimeType)).toMatchObject({ kind, fileName: name });
});

test('a file of exactly the limit is taken, and one byte more is not even copied', async () => {
  const adopt = jest.fn(async () => limits.fileBytes);
  const storage = { put() {}, async save() {} };
  const context: any = { files: { adopt }, storage, clock: () => 0, newId: () => 'draft' };
  const { addRecording } = captureActions(context, () => {});

  await expect(addRecording(picked('a.zip', null, limits.fileBytes + 1))).rejects.toThrow(
    'just over 2 GB',
  );
  expect(adopt).not.toHaveBeenCalled();
  expect(await addRecording(picked('a.zip', null, limits.fileBytes))).toBe('draft');
});

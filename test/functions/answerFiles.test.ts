import { DAY, limits } from '@domain/limits';
import { signedPartStore } from '@domain/upload/signedParts';
import { uploadFile } from '@domain/upload/uploadFile';

import { nodePut } from '../../dev/media/nodePut';
import {
  attachAnswerFile,
  completeAnswerUpload,
  setAnswerPoster,
  signAnswerParts,
  startAnswerUpload,
} from '../../functions/src/media/answerFiles';
import { LAST_LOOK_MS } from '../../functions/src/media/ledger';
import { expect, test, type Harness } from '../support/harnessTest';
import { mediaFile, noise, partsOf, PLACE, storedSizes, storedTotal } from '../support/mediaFiles';
import { sweepAfter } from '../support/sending';

async function responder(h: Harness) {
  const { id: uid } = await h.owner();
  const invite = await h.invite(await h.spark(uid), await h.person(uid));
  const store = signedPartStore(
    {
      start: (file) => startAnswerUpload(h.deps, invite, file),
      sign: (id, from) => signAnswerParts(h.deps, invite, { id, from }),
      complete: (id) => completeAnswerUpload(h.deps, invite, { id }),
    },
    nodePut,
  );
  return {
    uid,
    invite,
    send: (id: string, bytes: Buffer) =>
      uploadFile({
        store,
        file: { id, target: { kind: 'answer' }, sizeBytes: bytes.length },
        readPart: partsOf(bytes),
      }),
    attach: (id: string | null) =>
      h.deps.db.runTransaction((tx) => attachAnswerFile(h.deps, tx, invite, id, 'answer')),
  };
}

test('an answer’s video is prepared, gets its poster, and lasts as long as its memory', async ({
  h,
}) => {
  const { uid, invite, send, attach } = await responder(h);
  await send('video', mediaFile('android.mp4'));
  await setAnswerPoster(h.deps, invite, 'video', noise(100));
  await Promise.all(
    [1, 2].map(() => setAnswerPoster(h.deps, invite, 'video', mediaFile('photo.jpg'))),
  );
  const media = await attach('video');
  await h.memory(uid, { id: 'answer', ...media });
  await expect(send('another', noise(100))).rejects.toThrow('already been answered');
  h.clock.advance(60 * DAY);
  await h.sweep();

  expect(media).toMatchObject({ kind: 'video', durationSec: 4 });
  for (const key of [media.mediaKey, media.coverKey]) {
    expect((await h.readFile(key)).toString('latin1')).not.toMatch(PLACE);
  }
  expect((await h.get('accounts', uid)).storedBytes).toBe(storedTotal(h));
  await h.call(uid, 'deleteMemory', { memoryId: 'answer' });
  expect(storedSizes(h)).toEqual([]);
});

test('an invite stores one file, also when two tabs start at once', async ({ h }) => {
  const { uid, invite, send, attach } = await responder(h);
  await send('first', noise(100));
  const tabs = await Promise.all(
    ['a', 'b'].map((id) => startAnswerUpload(h.deps, invite, { id, sizeBytes: 70 })),
  );
  await Promise.all(tabs.map(({ urls }) => nodePut(urls[0].url, noise(70))));
  await sweepAfter(h, LAST_LOOK_MS);
  expect([storedSizes(h), (await h.get('accounts', uid)).storedBytes]).toEqual([[70], 70]);
  for (const id of ['first', 'a', 'b']) await expect(attach(id)).rejects.toThrow('has not arrived');
});

test('a file that is too large or unusable is refused, and another can take its place', async ({
  h,
}) => {
  const { invite, send, attach } = await responder(h);
  const huge = { id: 'huge', sizeBytes: limits.answerBytes + 1 };
  await expect(startAnswerUpload(h.deps, invite, huge)).rejects.toThrow('the limit is 500 MB');
  await expect(send('cut', mediaFile('voice.m4a').subarray(0, 28))).rejects.toThrow('no sound');
  expect(storedSizes(h)).toEqual([]);
  await send('voice', mediaFile('browser-voice.webm'));
  expect(await attach('voice')).toMatchObject({ kind: 'audio', mimeType: 'audio/webm' });
});

test.for([
  ['was answered with words alone', true, LAST_LOOK_MS],
  ['was never answered', false, 7 * DAY],
] as const)('the file of an invite that %s is removed', async ([, answered, waitMs], { h }) => {
  const { send, attach } = await responder(h);
  await send('file', noise(100));
  if (answered) expect(await attach(null)).toBeNull();
  h.clock.advance(waitMs);
  await h.sweep();
  expect([storedSizes(h), await h.all('uploads')]).toEqual([[], []]);
});

import { prepare } from '../../functions/src/media/prepare';
import { bufferSource } from '../../functions/src/media/prepare/source';
import { pictureUrl } from '../../functions/src/media/urls';
import { expect, test } from '../support/browserTest';
import { uploadFile } from '../support/capture';
import { mediaFile } from '../support/mediaFiles';

const FILES = [
  'browser-voice.webm',
  'browser-video.webm',
  'browser-voice.mp4',
  'browser-video.mp4',
  'phone.mov',
];

test('a prepared recording shows its length, seeks and plays to its end in a bare player', async ({
  page,
  admin,
  owner,
}) => {
  for (const [index, name] of FILES.entries()) {
    const upload = { folder: `${owner.id}/media/${index}/`, target: 'memory' } as const;
    const { media } = await prepare(admin.store, bufferSource(mediaFile(name)), upload);
    const url = await pictureUrl({ store: admin.store, clock: Date.now }, media.mediaKey);

    const played = await page.evaluate(async (src) => {
      const player = Object.assign(document.createElement('video'), { src, muted: true });
      const next = (event: string) =>
        new Promise((resolve, reject) => {
          player.addEventListener(event, resolve);
          player.onerror = () => reject(new Error(player.error?.message));
        });
      await next('loadedmetadata');
      const length = player.duration;
      player.currentTime = 3.5;
      await next('seeked');
      const from = player.currentTime;
      await Promise.all([next('ended'), player.play()]);
      return { length, from };
    }, url);

    expect(played, name).toEqual({ length: expect.closeTo(4, 0), from: 3.5 });
  }
});

for (const [name, found] of [
  ['portrait.heic', { kind: 'photo', mimeType: 'image/jpeg', width: 96, height: 128 }],
  ['tone.mp3', { kind: 'audio', mimeType: 'audio/mpeg', durationSec: 4 }],
] as const) {
  test(`the built Functions know ${name} by its bytes, whatever it is called`, async ({
    page,
    admin,
    owner,
    signIn,
  }) => {
    await signIn();
    await uploadFile(page, {
      name: 'found.dat',
      mimeType: 'application/octet-stream',
      buffer: mediaFile(name),
    });
    await expect
      .poll(() => admin.all('memories', { ownerId: owner.id }), { timeout: 60_000 })
      .toMatchObject([found]);
  });
}

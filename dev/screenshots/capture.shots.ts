import { chooseFile, openCapture, startTake } from '../../test/support/capture';
import { button } from '../../test/support/compose';
import { phoneSettings } from '../browser/settings';
import { scene } from './scene';

const LETTER =
  'You were four, and certain that the moon was following our car. You made me pull over so that it could rest.\n\nWe sat on the verge for ten minutes. I have never been less sorry to be late.\n\n';

scene('the camera', async ({ page, signIn, shot }) => {
  await signIn();
  await openCapture(page, 'Video');
  await shot('capture-video');
  await startTake(page, 1);
  await shot('capture-video-recording');
  await button(page, 'Stop recording').click();
  await button(page, 'Retake').waitFor();
  await shot('capture-video-review');
  await button(page, 'Play').click();
  await page.getByText(/^0:01 \//).waitFor();
  await button(page, 'Pause').click();
  await shot('capture-video-playing');
  await button(page, 'Retake').click();
  await shot('capture-discard');
  await button(page, 'Discard').click();
  await openCapture(page, 'Photo');
  await shot('capture-photo');
  await button(page, 'Take photo').click();
  await button(page, 'Retake').waitFor();
  await shot('capture-photo-review');
  await button(page, 'Enlarge the photo').click();
  await button(page, 'Zoom in').click();
  await shot('photo-viewer');
});

scene('the voice recorder', async ({ page, signIn, shot }) => {
  await signIn();
  await openCapture(page, 'Voice');
  await shot('capture-voice');
  await startTake(page, 5);
  await shot('capture-voice-recording');
  await page.evaluate((name) => localStorage.setItem(name, '0'), phoneSettings.freeBytes);
  await button(page, 'Retake').waitFor();
  await shot('capture-voice-review');
  await button(page, 'Record the rest').click();
  await button(page, 'Start recording').click();
  await shot('capture-voice-no-room');
});

scene.describe('without the camera', () => {
  scene.use({ permissions: [] });

  scene('writing and uploading', async ({ page, signIn, shot }) => {
    await signIn();
    await openCapture(page, 'Video');
    await button(page, 'Open settings').waitFor();
    await shot('capture-denied');
    await openCapture(page, 'Write');
    await shot('capture-write-empty');
    await page.getByLabel('Your words').fill(LETTER);
    await shot('capture-write');
    await page.getByLabel('Your words').fill(LETTER.repeat(280));
    await shot('capture-write-too-long');
    await openCapture(page, 'Upload');
    await shot('capture-upload');
    await chooseFile(page, {
      name: 'empty.pdf',
      mimeType: 'application/pdf',
      buffer: Buffer.alloc(0),
    });
    await shot('capture-upload-refused');
    await chooseFile(page, 'test/support/media/tone.mp3');
    await button(page, 'Choose another').waitFor();
    await shot('capture-upload-review');
  });
});

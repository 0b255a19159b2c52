import { limits } from '@domain/limits';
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

test('a file of exactly the limit is taken, and one byte more is not', () => {
  expect(picked('a.zip', null, limits.fileBytes).kind).toBe('upload');
  expect(() => picked('a.zip', null, limits.fileBytes + 1)).toThrow('just over 2 GB');
});

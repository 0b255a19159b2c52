import { DAY, limits } from '@domain/limits';
import { linkTo } from '@domain/links';
import contentDisposition from 'content-disposition';
import sharp from 'sharp';

import { expect, test } from '../support/harnessTest';
import { draftFor, mediaFile, PLACE } from '../support/mediaFiles';
import { sentMemory } from '../support/pageFixtures';

const dispositionOf = ({ headers }: Response) =>
  contentDisposition.parse(headers.get('content-disposition') ?? '');

test('a range of two bytes gets two bytes, from an address that lasts an hour', async ({ h }) => {
  const { url, memory } = await sentMemory(h, (await h.owner()).id, { kind: 'audio' });
  const response = await fetch(`${url}/media`, { headers: { Range: 'bytes=0-1' } });
  expect([response.status, await response.text()]).toEqual([206, 'RI']);
  expect(response.headers.get('content-range')).toBe(`bytes 0-1/${memory.sizeBytes}`);
  h.clock.advance(limits.signedUrlLifeMs);
  expect((await fetch(response.url)).status).toBe(403);
  expect((await fetch(`${url}/media`)).status).toBe(200);
});

test('Keep names the file after the title, and a download can resume', async ({ h }) => {
  const { url, bytes } = await sentMemory(h, (await h.owner()).id, {
    kind: 'video',
    title: "Åsa's día 1/2",
  });
  const whole = await fetch(`${url}/keep`);
  expect(dispositionOf(whole)).toMatchObject({
    type: 'attachment',
    parameters: { filename: "Åsa's día 1-2.mp4" },
  });
  expect(Buffer.from(await whole.arrayBuffer())).toEqual(bytes);
  h.clock.advance(DAY);
  const rest = await fetch(`${url}/keep`, {
    headers: { Range: 'bytes=1000-', 'If-Range': whole.headers.get('etag') ?? '' },
  });
  expect(Buffer.from(await rest.arrayBuffer())).toEqual(bytes?.subarray(1000));
});

test('a letter is kept as one page that needs nothing else and holds no link', async ({ h }) => {
  const letter = { title: 'Åsa へ: día 1/2', text: 'First.\nSame paragraph.\n\nSecond.' };
  const { url, delivery } = await sentMemory(h, (await h.owner()).id, letter);
  const response = await fetch(`${url}/keep`);
  expect(dispositionOf(response).parameters.filename).toBe('Åsa へ día 1-2.html');
  expect(response.headers.get('content-disposition')).toMatch(/^[ -~]+$/);
  const markup = await response.text();
  expect(markup).toContain('<p dir="auto">First.\nSame paragraph.</p><p dir="auto">Second.</p>');
  expect(markup).toContain('data:font/woff2');
  expect(markup).not.toMatch(/<script|(src|href)="(?!data:)|url\((?!"?data:)/);
  expect(markup).not.toContain(delivery.token);
});

test('an uploaded page or drawing is only ever a download', async ({ h }) => {
  const owner = await h.owner();
  for (const [fileName, mimeType] of [
    ['card.html', 'text/html'],
    ['card.svg', 'image/svg+xml'],
  ]) {
    const bytes = Buffer.from('<svg><script>document.title = "ran"</script></svg>');
    const { url } = await sentMemory(h, owner.id, { kind: 'upload', fileName, mimeType, bytes });
    for (const rest of ['/media', '/screen', '/keep']) {
      const response = await fetch(url + rest);
      expect(dispositionOf(response).type).toBe('attachment');
      expect(response.headers.get('content-type')).toBe('application/octet-stream');
    }
  }
});

test.for(['portrait.jpg', 'portrait.heic', 'phone.mov', 'android.mp4'])(
  'all that a link gives of %s is upright and holds no place',
  async (name, { h }) => {
    expect(mediaFile(name).toString('latin1')).toMatch(PLACE);
    const { id, uid, send } = await draftFor(h);
    await send(mediaFile(name));
    const { token } = await h.delivery({ id, ownerId: uid }, await h.person(uid));
    const isPhoto = name.startsWith('portrait');
    for (const rest of ['/media', '/screen', '/keep', ...(isPhoto ? ['/cover'] : [])]) {
      const response = await fetch(linkTo(h.pagesUrl, 'memory', token) + rest);
      const bytes = Buffer.from(await response.arrayBuffer());
      expect([response.status, PLACE.exec(bytes.toString('latin1'))?.[0]]).toEqual([
        200,
        undefined,
      ]);
      if (!isPhoto) continue;
      const { width, height } = await sharp(bytes).metadata();
      expect(height).toBeGreaterThan(width);
    }
  },
);

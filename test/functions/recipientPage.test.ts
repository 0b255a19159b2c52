import { DAY, HOUR } from '@domain/limits';
import { linkTo } from '@domain/links';
import { memoryKinds } from '@domain/records/memory';
import { gzipSync } from 'node:zlib';

import { newToken } from '../../functions/src/lib/tokens';
import { createSite } from '../../functions/src/site';
import { describe, expect, test } from '../support/harnessTest';
import { listen } from '../support/listen';
import { headingOf, longVideo, postForm, sentMemory } from '../support/pageFixtures';

const GONE = 'This memory is no longer available';
const markupAt = async (url: string) => (await fetch(url)).text();

describe('the page', () => {
  test('says who, what, when, what for and until when, in the sender’s time zone', async ({
    h,
  }) => {
    h.clock.set(Date.parse('2034-01-08T10:00Z'));
    const owner = await h.owner({ timeZone: 'Europe/Stockholm' });
    const fields = {
      note: 'Sit down first.',
      milestoneLabel: 'Wedding day',
      createdAt: Date.parse('2027-01-06T23:30Z'),
    };
    const { url } = await sentMemory(h, owner.id, fields, { expiresAt: h.clock.now() + 7 * DAY });
    const words = (await markupAt(url)).replace(/<.*?>/g, '');
    for (const line of [
      'From Nora Lind',
      'How we met',
      'Sit down first.',
      'Written 7 January 2027, seven years ago',
      'Kept for Wedding day',
      'This link works until 15 January 2034, 10:59 CET.',
    ]) {
      expect(words).toContain(line);
    }
  });

  test('is private, compressed and under 14 KB for every kind', async ({ h }) => {
    const owner = await h.owner();
    for (const fields of [...memoryKinds.map((kind) => ({ kind })), longVideo()]) {
      const response = await fetch((await sentMemory(h, owner.id, fields)).url);
      expect(Object.fromEntries(response.headers)).toMatchObject({
        'cache-control': 'private, no-store',
        'referrer-policy': 'no-referrer',
        'x-robots-tag': expect.stringContaining('noindex'),
        'content-encoding': expect.stringMatching(/gzip|br/),
        'content-security-policy': expect.stringContaining("default-src 'none'"),
      });
      expect(response.headers.get('content-security-policy')).not.toMatch(/unsafe|\*/);
      expect(response.headers.has('set-cookie')).toBe(false);
      expect(gzipSync(await response.text()).length).toBeLessThan(14_000);
    }
  });

  test('shows markup in a name, title, note, milestone or letter as text', async ({ h }) => {
    const typed = '<b id="mine">bold</b> & $& </style>';
    const owner = await h.owner({ displayName: typed });
    const { url } = await sentMemory(h, owner.id, {
      title: typed,
      note: typed,
      text: typed,
      milestoneLabel: typed,
    });
    for (const markup of [await markupAt(url), await markupAt(`${url}/keep`)]) {
      expect(markup).not.toContain('<b id');
      expect(
        markup.split('&lt;b id=&quot;mine&quot;&gt;bold&lt;/b&gt; &amp; $&amp;').length,
      ).toBeGreaterThan(5);
    }
  });

  test('renders records that have only the required fields', async ({ h }) => {
    const token = 'A'.repeat(43);
    await h.deps.db
      .doc('memories/m')
      .set({ ownerId: 'o', kind: 'audio', title: 'Bare', status: 'sent', mediaKey: 'o/a' });
    await h.deps.db
      .doc('deliveries/d')
      .set({ ownerId: 'o', memoryId: 'm', personId: 'p', token, status: 'sent' });
    const main = /<main.*<\/main>/s.exec(await markupAt(linkTo(h.pagesUrl, 'memory', token)))?.[0];
    expect(main).toMatch(/Bare.*<audio.*Keep/);
    expect(main).not.toMatch(/1970|NaN|null|undefined/);
  });

  test('works under a base path, whether or not a proxy strips it', async ({ h }) => {
    const { delivery } = await sentMemory(h, (await h.owner()).id);
    const settings = { ...h.deps.settings, pagesUrl: `${h.pagesUrl}/our/pages` };
    const site = await listen(createSite({ ...h.deps, settings }));
    for (const base of ['', '/our/pages']) {
      const markup = await markupAt(`${site.url}${base}/m/${delivery.token}`);
      expect(markup).toContain(`href="/our/pages/m/${delivery.token}/keep"`);
      const font = await fetch(`${site.url}${base}${/url\("\/our\/pages(.*?)"/.exec(markup)?.[1]}`);
      expect(font.headers.get('content-type')).toBe('font/woff2');
      expect(font.headers.get('cache-control')).toContain('immutable');
    }
    site.close();
  });

  test('opens from a link that was copied with the punctuation after it', async ({ h }) => {
    const { url } = await sentMemory(h, (await h.owner()).id);
    for (const rest of ['.', ').', '%20', '>', '/', '。'])
      expect(await headingOf(fetch(url + rest)), rest).toBe('How we met');
    for (const other of [`${url}x`, url.slice(0, -1)])
      expect(await headingOf(fetch(other))).toBe(GONE);
  });

  test('answers a fault kindly, and logs no token', async ({ h }) => {
    const { url, delivery } = await sentMemory(h, (await h.owner()).id, { kind: 'audio' });
    h.deps.store = {
      ...h.store,
      signUrl: () => Promise.reject(new Error(`No signature for ${url}`)),
    };
    const response = await fetch(`${url}/keep`);
    expect([response.status, await headingOf(response)]).toEqual([500, 'That did not work']);
    expect(h.logs.map(({ event }) => event)).toEqual(['page.failed']);
    expect(JSON.stringify(h.logs)).not.toContain(delivery.token);
  });
});

test('revoked, expired, deleted and unknown links get one answer, at every address', async ({
  h,
}) => {
  const [owner, leaver] = [await h.owner(), await h.owner()];
  const video = { kind: 'video' } as const;
  const revoked = await sentMemory(h, owner.id, video);
  const expired = await sentMemory(h, owner.id, video, { expiresAt: h.clock.now() + DAY });
  const deleted = await sentMemory(h, owner.id, video);
  const orphaned = await sentMemory(h, leaver.id, video);
  const links = [revoked, expired, deleted, orphaned].map(({ url }) => url);
  for (const url of links) expect((await fetch(url)).status).toBe(200);

  await h.call(owner.id, 'revokeDelivery', { deliveryId: revoked.delivery.id });
  await h.call(owner.id, 'deleteMemory', { memoryId: deleted.memory.id });
  await h.add('accounts', { id: leaver.id, deletedAt: h.clock.now() });
  h.clock.advance(DAY);

  const answers = new Set<string>();
  for (const url of [
    ...links,
    ...[newToken(), 'cut-short', '%E0'].map((token) => linkTo(h.pagesUrl, 'memory', token)),
  ]) {
    for (const rest of [
      '',
      '/media',
      '/screen',
      '/cover',
      '/sender',
      '/keep',
      '/words',
      '/app',
      '/stream?at=0',
      '/stream?at=soon',
    ]) {
      const response = await fetch(url + rest);
      answers.add(`${response.status} ${await response.text()}`);
    }
  }
  expect([...answers]).toEqual([expect.stringMatching(new RegExp(`^404 .*${GONE}`, 's'))]);
});

describe('opening', () => {
  test('a chat app’s preview opens nothing, and finds nothing private in the tags', async ({
    h,
  }) => {
    const { url, delivery } = await sentMemory(h, (await h.owner()).id, {
      kind: 'photo',
      note: 'Our secret',
    });
    for (const rest of ['', '/media', '/keep', '/opened']) {
      for (const method of ['GET', 'HEAD']) await fetch(url + rest, { method });
    }
    const head = /<head>.*<\/head>/s.exec(await markupAt(url))?.[0];
    expect(head).toContain('A memory for you');
    expect(head).not.toMatch(/Nora|How we met|Our secret|og:image/);
    expect(await h.get('deliveries', delivery.id)).toMatchObject({
      status: 'sent',
      openedAt: null,
    });
  });

  test.for([true, false])(
    'tells the owner once where notifyOpened is on (%s)',
    async (notifyOpened, { h }) => {
      const owner = await h.owner({ notifyOpened });
      const { url, delivery } = await sentMemory(h, owner.id);
      const openedAt = h.clock.now();
      await postForm(`${url}/opened`);
      h.clock.advance(HOUR);
      await postForm(`${url}/opened`);
      expect(await h.get('deliveries', delivery.id)).toMatchObject({ status: 'opened', openedAt });
      expect(h.inbox.to(owner.email)).toHaveLength(notifyOpened ? 1 : 0);
    },
  );
});

describe('the owner’s preview', () => {
  test('shows unsaved words before the file has arrived, and is erased after an hour', async ({
    h,
  }) => {
    const owner = await h.owner();
    const { id: memoryId } = await h.memory(owner.id, { kind: 'video' });
    const unsaved = {
      title: 'A newer title',
      note: null,
      text: null,
      milestoneLabel: 'Graduation',
    };
    const { url } = await h.call(owner.id, 'previewMemory', { memoryId, unsaved });
    expect(await markupAt(url)).toMatch(
      /This is a preview.*A newer title.*Graduation.*Your video goes here/,
    );
    h.clock.advance(HOUR);
    expect(await headingOf(fetch(url))).toBe(GONE);
    await h.sweep();
    expect(await h.all('previews')).toEqual([]);
  });

  test('is the owner’s alone, opens nothing, and ends with the account', async ({ h }) => {
    const [owner, other] = [await h.owner(), await h.owner()];
    const { memory, delivery } = await sentMemory(h, owner.id, { kind: 'audio' });
    const input = { memoryId: memory.id, unsaved: null };
    await expect(h.call(other.id, 'previewMemory', input)).rejects.toMatchObject({
      code: 'not-found',
    });
    const { url } = await h.call(owner.id, 'previewMemory', input);
    expect((await fetch(`${url}/keep`)).status).toBe(200);
    await postForm(`${url}/opened`);
    expect((await h.get('deliveries', delivery.id))?.status).toBe('sent');
    await h.add('accounts', { id: owner.id, deletedAt: h.clock.now() });
    expect(await headingOf(fetch(url))).toBe(GONE);
  });
});

import { linkTo } from '@domain/links';
import type { Delivery } from '@domain/records/delivery';
import type { Memory, MemoryKind } from '@domain/records/memory';
import type { Spark, SparkInvite } from '@domain/records/spark';
import { readFileSync } from 'node:fs';
import sharp from 'sharp';

import { toWav } from '../../functions/src/pages/browser/answering/wav';
import { type Records, uniqueId } from './records';

/** A harness, or the running stack. */
type Site = Records & { pagesUrl: string };

export const pageFixture = (name: string) => readFileSync(`test/fixtures/pages/${name}`);

export async function hum(seconds: number, rate = 8_000) {
  const samples = new Float32Array(seconds * rate).map(
    (_, at) => 0.4 * Math.sin(at / 6) * Math.sin((at / rate) * 2),
  );
  return Buffer.from(await toWav(samples, rate).arrayBuffer());
}

export function landscape(width = 1200, height = 900) {
  const scene = `<svg viewBox="0 0 120 90" width="${width}" height="${height}" preserveAspectRatio="xMidYMid slice">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#7fa3cc"/><stop offset=".7" stop-color="#f6d2ae"/></linearGradient>
    <rect width="120" height="90" fill="url(#sky)"/><circle cx="78" cy="46" r="9" fill="#fff4de"/>
    <path d="M0 56Q25 40 55 54T120 50V90H0Z" fill="#7d8ba8"/><path d="M0 72Q40 54 75 68T120 64V90H0Z" fill="#41566b"/>
  </svg>`;
  return sharp(Buffer.from(scene)).jpeg().toBuffer();
}

type Contents = Partial<Memory> & { bytes?: Buffer; cover?: Buffer };

const contentsOf: Record<MemoryKind, () => Promise<Contents>> = {
  text: async () => ({}),
  audio: async () => ({
    bytes: await hum(30),
    mimeType: 'audio/wav',
    durationSec: 30,
    waveform: Array.from(
      { length: 64 },
      (_, bar) => 14 + Math.round(86 * Math.abs(Math.sin(bar / 2.3) * Math.cos(bar / 7))),
    ),
  }),
  video: async () => ({
    bytes: pageFixture('h264.mp4'),
    cover: await landscape(1280, 720),
    mimeType: 'video/mp4',
    durationSec: 6,
    width: 320,
    height: 180,
  }),
  photo: async () => ({
    bytes: await landscape(),
    cover: await landscape(400, 300),
    mimeType: 'image/jpeg',
    width: 1200,
    height: 900,
  }),
  upload: async () => ({
    bytes: Buffer.from('%PDF-1.4\n%%EOF\n'),
    mimeType: 'application/pdf',
    fileName: 'recipes.pdf',
  }),
};

/**
 * Three minutes of H.264 with B-frames and a key frame every four seconds, and silence in AAC. It is
 * a MOV that is stored sideways. Upright, it is blue with a red quarter at the top right.
 */
export const longVideo = () =>
  ({
    kind: 'video',
    bytes: pageFixture('long-upright.mov'),
    mimeType: 'video/quicktime',
    durationSec: 180,
    width: 64,
    height: 96,
  }) as const;

/** A memory that has gone to one person, with real media of its kind, and that person's link. */
export async function sentMemory(
  site: Site,
  ownerId: string,
  given: Contents = {},
  link: Partial<Delivery> = {},
) {
  const { bytes, cover, ...fields } = { ...(await contentsOf[given.kind ?? 'text']()), ...given };
  const folder = `${ownerId}/media/${uniqueId()}`;
  if (bytes) await site.putFile(`${folder}/media`, bytes);
  if (cover) await site.putFile(`${folder}/cover.jpg`, cover);
  const person = await site.person(ownerId);
  const memory = await site.memory(ownerId, {
    status: 'sent',
    ...(bytes && { mediaKey: `${folder}/media`, sizeBytes: bytes.length }),
    ...(cover && { coverKey: `${folder}/cover.jpg` }),
    ...fields,
  });
  const delivery = await site.delivery(memory, person, link);
  return { memory, person, delivery, bytes, url: linkTo(site.pagesUrl, 'memory', delivery.token) };
}

/** A question that has gone to Ruth Lind, and her link. */
export async function sentQuestion(
  site: Site,
  ownerId: string,
  given: Partial<Spark> = {},
  link: Partial<SparkInvite> = {},
) {
  const person = await site.person(ownerId, { name: 'Ruth Lind' });
  const spark = await site.spark(ownerId, given);
  const invite = await site.invite(spark, person, link);
  return { spark, person, invite, url: linkTo(site.pagesUrl, 'invite', invite.token) };
}

export function postForm(url: string, fields: Record<string, string> = {}) {
  return fetch(url, { method: 'POST', body: new URLSearchParams(fields) });
}

export function postJson(url: string, body: object) {
  const headers = { 'Content-Type': 'application/json' };
  return fetch(url, { method: 'POST', headers, body: JSON.stringify(body) });
}

export const answerFile = (id: string) => ({ id, name: null, durationSec: null, waveform: [] });

/** Sends a file of one part to an invite's address, as its page would. */
export async function uploadAnswerFile(url: string, id: string, bytes: Buffer) {
  const { urls } = await (await postJson(`${url}/start`, { id, sizeBytes: bytes.length })).json();
  await fetch(urls[0].url, { method: 'PUT', body: new Uint8Array(bytes) });
  const completion = await (await postJson(`${url}/complete`, { id })).text();
  if (completion !== '"done"') throw new Error(`The upload ended in ${completion}`);
  return answerFile(id);
}

export async function headingOf(response: Response | Promise<Response>) {
  const markup = await (await response).text();
  return /<h1.*?>(.*?)<\/h1>/s.exec(markup)?.[1]?.replace(/<.*?>/g, '');
}

import { MB } from '@domain/limits';
import { Refusal } from '@domain/refusal';
import pLimit from 'p-limit';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { unusable, type Prepared } from '../prepared';
import type { Source } from '../source';
import { withoutPlace } from './blankPlace';
import { bareJpeg, barePng, withProfile } from './lossless';

const MAX_BYTES = 256 * MB;
const MAX_PIXELS = 16_383 ** 2;
const FULL_QUALITY = { quality: 95, chromaSubsampling: '4:4:4' };
const SCREEN_PIXELS = 1_600;
const COVER_PIXELS = 960;

const SMALL_SIZES = {
  cover: { width: 1_280, height: 1_280, fit: 'inside', withoutEnlargement: true },
  profile: { width: 512, height: 512, fit: 'cover' },
} as const;

const DECODED_TYPES = /^image\/(jpeg|a?png|gif|webp|avif|hei[cf]|tiff)$/;

/** A picture is decoded whole, and the instance that prepares an answer also serves the pages. */
const decoding = pLimit(2);

interface Picture {
  bytes: Buffer;
  mimeType: string;
}

/** Some phones write JPEGs that draw harmless warnings, so only a missing part counts as damage. */
function open(bytes: Buffer, animated = false): Sharp {
  return sharp(bytes, { failOn: 'truncated', autoOrient: !animated, animated });
}

function onWhite(image: Sharp): Sharp {
  return image.flatten({ background: 'white' });
}

function shrunk(bytes: Buffer, pixels: number): Promise<Buffer> {
  const size = { width: pixels, height: pixels, fit: 'inside', withoutEnlargement: true } as const;
  return onWhite(open(bytes)).resize(size).jpeg({ quality: 82, progressive: true }).toBuffer();
}

/** JPEG, unless some of the picture is see-through. sharp writes no notes unless asked. */
async function encoded(image: Sharp, { hasAlpha }: Metadata): Promise<Picture> {
  if (hasAlpha && !(await image.clone().stats()).isOpaque) {
    return { bytes: await image.png().toBuffer(), mimeType: 'image/png' };
  }
  return { bytes: await image.removeAlpha().jpeg(FULL_QUALITY).toBuffer(), mimeType: 'image/jpeg' };
}

/** sharp reads a HEIC's notes but not its pixels. The decoder turns them upright itself. */
async function fromHeic(original: Buffer, notes: Metadata): Promise<Picture> {
  const { default: decode } = await import('heic-decode');
  const images = await decode.all({ buffer: original });
  try {
    const primary = images[notes.pagePrimary ?? 0];
    if (!primary) throw unusable('picture');
    const { data, width, height } = await primary.decode();
    const picture = await encoded(sharp(data, { raw: { width, height, channels: 4 } }), notes);
    if (!notes.icc || picture.mimeType !== 'image/jpeg') return picture;
    return { ...picture, bytes: withProfile(picture.bytes, notes.icc) };
  } finally {
    images.dispose();
  }
}

async function cleaned(original: Buffer, mimeType: string, notes: Metadata): Promise<Picture> {
  if (notes.compression === 'hevc') return fromHeic(original, notes);
  if (mimeType === 'image/apng') return { bytes: barePng(original), mimeType };
  if ((notes.pages ?? 1) > 1 && /gif|webp/.test(mimeType)) {
    const frames = open(original, true);
    const moving = mimeType === 'image/gif' ? frames.gif() : frames.webp({ quality: 95 });
    return { bytes: await moving.toBuffer(), mimeType };
  }
  const plainColour = notes.space === 'srgb';
  const asItIs = mimeType === 'image/jpeg' && (notes.orientation ?? 1) === 1 && notes.channels < 4;
  const bare = asItIs && bareJpeg(original);
  if (bare) return { bytes: bare, mimeType };
  return encoded(plainColour ? open(original).keepIccProfile() : open(original), notes);
}

/** Null where a JPEG would lose something: a raw file, or a scan of several pages. */
async function decodable(original: Buffer, mimeType: string): Promise<Metadata | null> {
  if (!DECODED_TYPES.test(mimeType)) return null;
  // A large HEIC has more tiles than sharp expects. Its decoder has limits of its own.
  const unlimited = /hei[cf]/.test(mimeType);
  const reading = sharp(original, {
    failOn: 'truncated',
    limitInputPixels: false,
    unlimited,
  }).metadata();
  if (mimeType !== 'image/tiff') return reading;
  // Many raw files call themselves TIFF, and show only their thumbnail to a TIFF reader.
  const notes = await reading.catch(() => null);
  return notes && (notes.pages ?? 1) === 1 && !notes.subifds ? notes : null;
}

async function fromBytes(original: Buffer, detectedType: string): Promise<Prepared> {
  const notes = await decodable(original, detectedType);
  if (!notes) {
    // JPEG XL can compress its notes, and then they cannot be wiped in place.
    if (detectedType === 'image/jxl' && original.includes('brob')) throw unusable('hiddenPlace');
    return { kind: 'upload', mimeType: detectedType, body: { pieces: [withoutPlace(original)] } };
  }
  if (notes.width * notes.height > MAX_PIXELS) throw unusable('hugePicture');
  const { bytes, mimeType } = await cleaned(original, detectedType, notes);
  const { width, height } = await open(bytes).metadata();
  const screen = await shrunk(bytes, SCREEN_PIXELS);
  return {
    kind: 'photo',
    mimeType,
    width,
    height,
    body: { pieces: [bytes] },
    cover: await shrunk(screen, COVER_PIXELS),
    // A still copy would stop a moving picture.
    screen: /jpeg|\/png/.test(mimeType) && screen.length < bytes.length ? screen : undefined,
  };
}

/** An upright picture that says nothing of where it was taken, with its smaller copies. */
export async function preparePhoto(source: Source, detectedType: string): Promise<Prepared> {
  if (source.size > MAX_BYTES) throw unusable('hugePicture');
  const original = await source.read(0, source.size);
  try {
    const prepared = await decoding(() => fromBytes(original, detectedType));
    return { ...prepared, mimeType: prepared.mimeType.replace('/apng', '/png') };
  } catch (error) {
    throw error instanceof Refusal ? error : unusable('picture');
  }
}

/** A video's poster or a profile photo: one small JPEG. */
export async function smallPicture(
  photo: Prepared,
  use: keyof typeof SMALL_SIZES,
): Promise<Buffer> {
  const bytes = photo.screen ?? photo.body.pieces[0];
  if (photo.kind !== 'photo' || !Buffer.isBuffer(bytes)) throw unusable('picture');
  return onWhite(open(bytes)).resize(SMALL_SIZES[use]).jpeg({ quality: 82 }).toBuffer();
}

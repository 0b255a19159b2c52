import type { Memory } from '@domain/records/memory';
import type { Person } from '@domain/records/person';

export const EXPORT_FORMAT = { format: 'tillthen-export', version: 1 } as const;

export const fileNames = {
  index: 'index.html',
  readMe: 'Read me.txt',
  missing: 'Missing files.txt',
  people: 'People.vcf',
} as const;

/** A file of a zip: words that are known already, or an object in the store. */
export type PlannedFile = { path: string; at: number; sizeBytes: number } & (
  { text: string } | { key: string }
);

export function textFile(path: string, at: number, text: string): PlannedFile {
  return { path, at, text, sizeBytes: Buffer.byteLength(text) };
}

export interface MemoryPaths {
  file: string | null;
  textFile: string | null;
  coverFile: string | null;
}

export interface ShownMemory {
  memory: Memory;
  paths: MemoryPaths;
  /** "Ada and Jonas", or empty. */
  recipients: string;
}

export interface ShownSpark {
  prompt: string;
  createdAt: number;
  /** Everyone who was asked. */
  asked: string;
  answers: { name: string; text: string | null; file: string | null; memoryId: string | null }[];
}

export interface PartName {
  folder: string;
  period: string | null;
}

/** All that making one zip needs. Each zip is a whole archive of its own memories. */
export interface Part {
  /** Every zip of the export, and this one's place among them, from 0. */
  names: PartName[];
  index: number;
  name: PartName;
  madeAt: number;
  owner: { name: string; timeZone: string; photoFile: string | null };
  files: PlannedFile[];
  memories: ShownMemory[];
  sparks: ShownSpark[];
  people: Person[];
  /** What is known to be left out before any file is opened. */
  missing: string[];
  bytesBefore: number;
  bytesInAll: number;
}

import type { Put } from '@domain/upload/signedParts';

import { createMediaStore } from '../../dev/media/mediaStore';
import type { OutboxDeps } from '@/data/outbox/context';
import type { Outbox } from '@/data/outbox/outbox';
import type { Remote } from '@/data/outbox/remote';
import type { Files } from '@/services/files';
import type { MediaTools } from '@/services/mediaTools';

/** Every file on the phone, by its absolute path. It outlives the app. */
export type Disk = Map<string, Buffer>;

export interface Server {
  uid: string;
  put: Put;
  remote: Pick<Remote, 'call' | 'saveMemory' | 'savePeople' | 'catchUp'> & Partial<Remote>;
}

/** Stands around each thing that the app does outside itself, where a test can make it fail. */
export type Step = <T>(where: 'phone' | 'network', work: () => Promise<T>) => Promise<T>;

/** What the phone's compressor and poster maker turn a video into. */
export const compressed = (video: Buffer) => video.subarray(video.length / 4);
export const posterOf = (video: Buffer) => video.subarray(0, 20);

function filesOn(disk: Disk, root: string): Files {
  const under = (path: string) =>
    [...disk.keys()].filter((name) => name.startsWith(`${root}${path}/`));
  return {
    async adopt(uri, path) {
      disk.set(root + path, disk.get(uri)).delete(uri);
      return disk.get(root + path).length;
    },
    size: async (path) => disk.get(root + path)?.length ?? null,
    uri: async (path) => root + path,
    readPart: async (path, at, length) =>
      new Uint8Array(disk.get(root + path).subarray(at, at + length)),
    readText: async (path) => disk.get(root + path)?.toString() ?? null,
    writeText: async (path, text) => void disk.set(root + path, Buffer.from(text)),
    list: async (folder) =>
      under(folder).map((name) => name.slice(root.length + folder.length + 1)),
    remove: async (path) => [root + path, ...under(path)].forEach((name) => disk.delete(name)),
  };
}

function toolsOn(disk: Disk, root: string): MediaTools {
  const making = (make: typeof compressed) => async (source: string, target: string) =>
    disk.set(root + target, make(disk.get(root + source))).get(root + target).length;
  return {
    compressVideo: making(compressed),
    makePoster: making(posterOf),
    measure: async () => ({ durationSec: 4, waveform: [50] }),
  };
}

/** What one launch of the app hands its outbox. */
export function phoneDeps(
  disk: Disk,
  server: Server,
  { root = '/app/', step = ((_where, work) => work()) as Step } = {},
): OutboxDeps {
  const stepwise = <T extends object>(where: 'phone' | 'network', methods: T) =>
    Object.fromEntries(
      Object.entries(methods).map(([name, method]) => [
        name,
        (...input) => step(where, () => method(...input)),
      ]),
    ) as T;
  const { knownMemory = () => undefined, ...requests } = server.remote;
  const { put, ...remote } = stepwise('network', { put: server.put, ...requests });
  return {
    uid: server.uid,
    files: stepwise('phone', filesOn(disk, root)),
    mediaTools: stepwise('phone', toolsOn(disk, root)),
    mediaStore: createMediaStore(remote.call, put),
    remote: { ...remote, knownMemory, knownGroups: () => new Map() } as Remote,
    clock: Date.now,
    newId: () => crypto.randomUUID(),
    isOnline: () => true,
  };
}

export const ada = {
  name: 'Ada',
  email: 'ada@example.com',
  phone: null,
  relationship: null,
  birthday: null,
  notes: null,
};

export function emptied({ store }: Outbox) {
  return new Promise<void>((resolve) => {
    const check = () => Object.keys(store.getState().memories).length === 0 && resolve();
    store.subscribe(check);
    check();
  });
}

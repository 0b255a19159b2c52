import path from 'node:path';

import { type Addresses, addressesAt } from '../addresses';

/** The launcher passes it on, since bundled Functions run from another folder. */
export const ROOT = process.env.TILLTHEN_ROOT ?? path.resolve(__dirname, '../..');

export interface Stack extends Addresses {
  offset: number;
  /** The address that servers bind to. */
  listenHost: string;
  dataFolder: string;
  mediaFolder: string;
  buildFolder: string;
}

export function stackAt(offset: number, host = 'localhost'): Stack {
  const name = offset === 0 ? 'dev' : `stack-${offset}`;
  const dataFolder = path.join(ROOT, '.data', name);
  return {
    ...addressesAt(host, offset),
    offset,
    listenHost: host === 'localhost' ? '127.0.0.1' : host,
    dataFolder,
    mediaFolder: path.join(dataFolder, 'media'),
    buildFolder: path.join(ROOT, 'build', name),
  };
}

/** The stack that this process was started for, or else that of `npm run dev`. */
export function currentStack(): Stack {
  return stackAt(Number(process.env.TILLTHEN_PORT_OFFSET ?? 0), process.env.TILLTHEN_HOST);
}

/** What a process needs in its environment to work with this stack and nothing beyond it. */
export function stackEnvironment(stack: Stack): Record<string, string> {
  return {
    TILLTHEN_ROOT: ROOT,
    TILLTHEN_HOST: stack.host,
    TILLTHEN_PORT_OFFSET: String(stack.offset),
    FIRESTORE_EMULATOR_HOST: `${stack.listenHost}:${stack.ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${stack.listenHost}:${stack.ports.auth}`,
    // Google's libraries otherwise probe the cloud metadata address.
    METADATA_SERVER_DETECTION: 'none',
  };
}

import { readdirSync, statSync } from 'node:fs';
import { copyFile, mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { run, script } from './processes';
import { ROOT, type Stack } from './stack';

const SOURCES = ['functions/src', 'domain', 'dev', 'scripts'];
const POLL_MS = 2_000;

let builtFrom = '';

function filesUnder(folder: string): string[] {
  return readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}

function sourceStamp(): string {
  return SOURCES.flatMap((folder) => filesUnder(path.join(ROOT, folder)))
    .filter((file) => !/\.(test|shots)\.|\.expo/.test(file))
    .map((file) => statSync(file, { throwIfNoEntry: false })?.mtimeMs)
    .join();
}

/**
 * The emulator restarts every Function when a file in its folder is written, so it is given only
 * a build that succeeded, and only the files that differ.
 */
export async function buildDevFunctions(stack: Stack): Promise<boolean> {
  builtFrom = sourceStamp();
  const staging = path.join(stack.buildFolder, 'staging');
  if (!(await run(script('scripts/buildFunctions.ts', 'dev/functions/index.ts', staging)))) {
    return false;
  }
  await copyFile(path.join(ROOT, 'functions/package.json'), path.join(staging, 'package.json'));
  for (const built of filesUnder(staging)) {
    const target = path.join(stack.buildFolder, 'functions', path.relative(staging, built));
    const bytes = await readFile(built);
    const current = await readFile(target).catch(() => null);
    if (current?.equals(bytes)) continue;
    await mkdir(path.dirname(target), { recursive: true });
    await writeFile(target, bytes);
  }
  return true;
}

export async function rebuildOnChange(stack: Stack): Promise<never> {
  for (;;) {
    await sleep(POLL_MS);
    if (sourceStamp() === builtFrom) continue;
    console.log(
      (await buildDevFunctions(stack))
        ? `[functions] Rebuilt at ${new Date().toLocaleTimeString()}.`
        : '[functions] Not rebuilt: the last good build stays.',
    );
  }
}

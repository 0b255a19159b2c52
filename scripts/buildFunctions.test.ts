import { execFileSync, spawnSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';

import manifest from '../functions/package.json';
import root from '../package.json';
import { releaseSettings } from '../test/support/releaseSettings';

// Outside the repo, so that nothing resolves but what a deploy would install.
const folder = mkdtempSync(path.join(tmpdir(), 'tillthen-release-'));

beforeAll(() => {
  const build = ['scripts/buildFunctions.ts', 'functions/index.ts', folder];
  execFileSync(process.execPath, ['--import', 'tsx', ...build]);
  cpSync('functions/package.json', path.join(folder, 'package.json'));
  mkdirSync(path.join(folder, 'node_modules'));
  for (const name of Object.keys(manifest.dependencies)) {
    symlinkSync(path.resolve('node_modules', name), path.join(folder, 'node_modules', name));
  }
});

afterAll(() => rmSync(folder, { recursive: true }));

function load(env: Record<string, string>) {
  const list = `JSON.stringify(Object.entries(require('./')).map(([name, f]) => ({ name, ...f.__endpoint })))`;
  return spawnSync(process.execPath, ['--print', list], {
    cwd: folder,
    env: { GCLOUD_PROJECT: 'demo-release', METADATA_SERVER_DETECTION: 'none', ...env },
    encoding: 'utf8',
  });
}

test('the release lists its Functions with no settings, each with memory, timeout and secrets', () => {
  const { stdout, stderr, status } = load({});
  expect(status, stderr).toBe(0);
  const endpoints = JSON.parse(stdout);
  expect(endpoints.map(({ name }: { name: string }) => name).sort()).toEqual([
    'api',
    'mediaApi',
    'pages',
    'runJob',
    'sweep',
  ]);
  for (const endpoint of endpoints) {
    expect(endpoint).toMatchObject({
      availableMemoryMb: expect.any(Number),
      timeoutSeconds: expect.any(Number),
      secretEnvironmentVariables: expect.arrayContaining([{ key: 'SMTP_URL' }]),
    });
  }
});

test('an instance starts with whole settings, and stops naming one that is missing', () => {
  const instance = { ...releaseSettings, FUNCTION_TARGET: 'api' };
  expect(load(instance).status).toBe(0);
  expect(load({ ...instance, MAIL_FROM: '' })).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('MAIL_FROM is missing'),
  });
});

test('the release has the pages’ assets, and nothing from dev/ or test/', () => {
  const sources = readFileSync(path.join(folder, manifest.main), 'utf8').match(/^\/\/ \S+$/gm);
  expect(sources).toContain('// functions/index.ts');
  expect(sources?.filter((source) => /^\/\/ (dev|test)\//.test(source))).toEqual([]);
  expect(existsSync(path.join(folder, 'build/assets/site.css'))).toBe(true);
});

test('a deploy installs the versions that we test with', () => {
  expect(root.dependencies).toMatchObject(manifest.dependencies);
});

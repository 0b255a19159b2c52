// Bundles the release entry for iOS and Android, and fails if anything but shipped source is in it.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { EXPO_ENVIRONMENT } from './expoEnvironment';

const FOLDER = 'build/release';
const PLATFORMS = ['ios', 'android'];
const NOT_SHIPPED = /^\/?(dev|test|bench|scripts|functions)\/|^\/?(src|domain)\/.*\.test\./;

const sourceMap = z.object({ sources: z.array(z.string()) });

function sourcesOf(platform: string): string[] {
  const folder = path.join(FOLDER, '_expo/static/js', platform);
  return readdirSync(folder)
    .filter((name) => name.endsWith('.map'))
    .map((name): unknown => JSON.parse(readFileSync(path.join(folder, name), 'utf8')))
    .flatMap((map) => sourceMap.parse(map).sources);
}

function problemsOf(platform: string): string[] {
  const sources = sourcesOf(platform);
  // Were paths spelled another way, the pattern would find nothing and prove nothing.
  if (!sources.some((source) => /^\/?src\/app\/App\.tsx$/.test(source))) {
    return [`The ${platform} source map does not list src/app/App.tsx.`];
  }
  return sources
    .filter((source) => NOT_SHIPPED.test(source))
    .map((source) => `The ${platform} bundle holds ${source}.`);
}

execFileSync(
  'node_modules/.bin/expo',
  [
    ...['export', '--source-maps', '--output-dir', FOLDER],
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    // Hermes publishes no compiler for Linux on Arm.
    ...(process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : []),
  ],
  { stdio: 'inherit', env: { ...process.env, ...EXPO_ENVIRONMENT } },
);

const problems = PLATFORMS.flatMap(problemsOf);
console.log(problems.join('\n') || 'The iOS and Android bundles hold only shipped source.');
process.exitCode = problems.length > 0 ? 1 : 0;

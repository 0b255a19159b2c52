// Usage: buildFunctions.ts [entry] [output folder]. With neither, it builds the release.
import { build } from 'esbuild';
import { rm } from 'node:fs/promises';
import path from 'node:path';

import manifest from '../functions/package.json';
import { buildPageAssets } from './buildPageAssets';

async function buildFunctions(entry = 'functions/index.ts', folder = 'functions'): Promise<void> {
  const outfile = path.resolve(folder, manifest.main);
  await rm(path.dirname(outfile), { recursive: true, force: true });
  await Promise.all([
    buildPageAssets(path.join(path.dirname(outfile), 'assets')),
    build({
      entryPoints: [entry],
      outfile,
      bundle: true,
      platform: 'node',
      target: 'node20',
      // A deploy installs these. All else is bundled, at the versions in our lock file.
      external: Object.keys(manifest.dependencies),
      define: { 'process.env.NODE_ENV': '"production"' },
      logLevel: 'silent',
    }),
  ]);
}

buildFunctions(process.argv[2], process.argv[3]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});

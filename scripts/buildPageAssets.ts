import { build, type BuildOptions } from 'esbuild';
import path from 'node:path';

/** Builds the web pages' styles, scripts and fonts into the folder that becomes `deps.assetFolder`. */
export async function buildPageAssets(outDir: string): Promise<void> {
  const shared: BuildOptions = {
    absWorkingDir: path.resolve('functions/src/pages'),
    outdir: path.resolve(outDir),
    entryNames: '[name]',
    bundle: true,
    minify: true,
    target: ['safari14', 'chrome87', 'firefox78'],
    // Safari 14 has destructuring, though esbuild counts it only from 14.1 and cannot lower it.
    supported: { destructuring: true },
    logLevel: 'silent',
  };
  await Promise.all([
    build({
      ...shared,
      entryPoints: [
        'styles/site.css',
        'styles/answer.css',
        'styles/fonts.css',
        'browser/memory.ts',
        'browser/longVideo.ts',
        'browser/answer.ts',
        '../account/export/archive/archive.css',
        '../account/export/archive/archive.ts',
      ],
      loader: { '.woff2': 'file' },
      assetNames: 'fonts/[name]-[hash]',
    }),
    build({
      ...shared,
      entryPoints: { 'fonts-embedded': 'styles/fonts.css' },
      loader: { '.woff2': 'dataurl' },
    }),
  ]);
}

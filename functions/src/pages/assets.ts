import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Deps } from '../lib/deps';
import { basePath } from './paths';

export type ScriptName = 'memory' | 'longVideo' | 'answer';

/** Styles and scripts go inside each page, so that its first response is all that reading needs. */
export interface PageAssets {
  css: string;
  /** For the responder's form, which no other page should wait for. */
  answerCss: string;
  /** With the fonts inside it, for a page that is opened from disk. */
  offlineCss: string;
  scripts: Record<ScriptName, string>;
}

const loaded = new WeakMap<Deps, PageAssets>();

function load(deps: Deps): PageAssets {
  const text = (name: string): string => readFileSync(path.join(deps.assetFolder, name), 'utf8');
  const site = text('site.css');
  return {
    css: text('fonts.css').replaceAll('./fonts/', `${basePath(deps)}/fonts/`) + site,
    answerCss: text('answer.css'),
    offlineCss: text('fonts-embedded.css') + site,
    scripts: {
      memory: text('memory.js'),
      longVideo: text('longVideo.js'),
      answer: text('answer.js'),
    },
  };
}

export function pageAssets(deps: Deps): PageAssets {
  const assets = loaded.get(deps) ?? load(deps);
  loaded.set(deps, assets);
  return assets;
}

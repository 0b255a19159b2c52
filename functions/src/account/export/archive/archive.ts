// Runs inside index.html, which also works without it.
import { fold, matcherFor, plural } from '@domain/text';
import { part } from '../../../pages/browser/dom';
import { findLength } from '../../../pages/browser/findLength';
import { enhanceVoice } from '../../../pages/browser/voicePlayer';
import { OVERVIEW } from './addresses';

const overview = part('.overview');
const search = part<HTMLInputElement>('.finder input');
let lastFocused: Element | null = null;

function sheetAt(hash: string): HTMLElement | null {
  return document.getElementById(hash.slice(1))?.closest('.sheet') ?? null;
}

function wakePlayer(sheet: HTMLElement): void {
  const dormant = sheet.querySelector('noscript');
  if (!dormant) return;
  dormant.outerHTML = dormant.textContent;
  sheet.querySelectorAll<HTMLElement>('.voice').forEach(enhanceVoice);
  const video = sheet.querySelector('video');
  video?.addEventListener('loadedmetadata', () => findLength(video));
}

function followAddress(): void {
  const sheet = sheetAt(location.hash);
  document.querySelectorAll<HTMLMediaElement>('audio, video').forEach((player) => player.pause());
  document.body.classList.toggle('viewing', sheet !== null);
  const wasOpen = overview.inert;
  overview.inert = sheet !== null;
  if (sheet) {
    wakePlayer(sheet);
    sheet.focus();
  } else if (wasOpen && lastFocused instanceof HTMLElement) {
    lastFocused.focus({ preventScroll: true });
  }
}

function wordsOf(tile: HTMLAnchorElement): string {
  const lines = sheetAt(tile.hash)?.querySelectorAll('h1, header p, .words p') ?? [];
  return fold(Array.from(lines, (line) => line.textContent).join('\n'));
}

let tiles: { tile: HTMLElement; words: string }[] | undefined;

function showMatches(): void {
  const query = search.value.trim();
  const matches = matcherFor(query);
  tiles ??= Array.from(overview.querySelectorAll<HTMLAnchorElement>('.tile'), (tile) => ({
    tile,
    words: wordsOf(tile),
  }));
  const count = tiles.filter(
    ({ tile, words }) => !tile.toggleAttribute('hidden', !matches(words)),
  ).length;
  overview.querySelectorAll('section').forEach((section) => {
    section.hidden = query !== '' && !section.querySelector('.tile:not([hidden])');
  });
  part('.found').textContent =
    query && (count ? plural(count, 'memory', 'memories') : 'Nothing matches');
}

overview.addEventListener('focusin', () => (lastFocused = document.activeElement));
search.addEventListener('input', showMatches);
part('.jumps').addEventListener('click', () => {
  if (!search.value) return;
  search.value = '';
  showMatches();
});
addEventListener('hashchange', followAddress);
addEventListener('keydown', ({ key }) => {
  if (key === 'Escape' && overview.inert) location.hash = OVERVIEW;
});
search.hidden = false;
followAddress();

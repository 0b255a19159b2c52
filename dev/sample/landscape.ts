import sharp, { type Sharp } from 'sharp';

import { type Scene, type SceneName, scenes } from './scenes';

const WIDTH = 600;
const HEIGHT = 800;
const SHORE = 500;
const LIGHT = '#FCF3DC';

const repeat = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

/** From 0 to 1, scattered but the same every time. */
const scatter = (seed: number): number => Math.abs(Math.sin(seed * 78.233) * 43_758.5453) % 1;

function ridge(scene: Scene, layer: number, x: number): number {
  const level = (scene.water ? [420, 470, 650, 705] : [420, 485, 570, 670])[layer] ?? HEIGHT;
  const phase = scene.sun[0] * 40 + layer * 2.3;
  return level + 22 * Math.sin(x / 120 + phase) + 9 * Math.sin(x / 47 + phase * 2);
}

function hill(scene: Scene, layer: number): string {
  const line = repeat(WIDTH / 5 + 1, (step) => `L${step * 5} ${ridge(scene, layer, step * 5)}`);
  return `<path d="M0 ${HEIGHT}${line}V${HEIGHT}Z" fill="${scene.hills[layer]}"/>`;
}

function water(scene: Scene, seconds: number): string {
  const glints = repeat(9, (row) => {
    const half = 16 + row * 4 + 12 * Math.sin(seconds * 1.3 + row * 2.1);
    return `<rect x="${scene.sun[0] * WIDTH - half}" y="${SHORE + 10 + row * 14}" width="${half * 2}"
      height="3" rx="1.5" fill="${LIGHT}" opacity="${0.8 - row * 0.07}"/>`;
  });
  const boatX = (1 - scene.sun[0]) * WIDTH - 40 + seconds * 5;
  return `<rect y="${SHORE}" width="${WIDTH}" height="${HEIGHT}" fill="${scene.water}"/>${glints}
    <g transform="translate(${boatX} 560) rotate(${2 * Math.sin(seconds * 1.4)})">
      <path d="M-32 0H34L24 11H-24Z" fill="#8C3B32"/>
      <path d="M2 -4V-74Q26 -40 30 -4ZM-3 -4V-58L-28 -4Z" fill="${LIGHT}"/></g>`;
}

function trees(scene: Scene, { shape, color, fruit }: NonNullable<Scene['trees']>): string {
  const dots = repeat(fruit ? 8 : 0, (index) => {
    const [angle, reach] = [index * 2.4, 8 * Math.sqrt(index + 0.5)];
    return `<circle cx="${reach * Math.cos(angle)}" cy="${reach * Math.sin(angle) - 48}" r="2.8" fill="${fruit}"/>`;
  });
  const tree =
    shape === 'pine'
      ? `<path d="M0 -92L16 -56H9L23 -26H14L29 4H-29L-14 -26H-23L-9 -56H-16Z" fill="${color}"/>`
      : `<path d="M-3 4V-30H3V4Z" fill="#4A3526"/><circle cy="-48" r="30" fill="${color}"/>${dots}`;
  return [50, 128, 196, 545]
    .map((x) => {
      const place = `translate(${x} ${ridge(scene, 2, x) + 14}) scale(${0.85 + scatter(x) * 0.5})`;
      return `<g transform="${place}">${tree}</g>`;
    })
    .join('');
}

function cottage(scene: Scene): string {
  return `<g transform="translate(370 ${ridge(scene, 2, 370) + 22})">
    <path d="M-42 0V-42H42V0Z" fill="#B2432F"/>
    <path d="M-50 -40L-32 -70H14V-82H24V-70H32L50 -40Z" fill="#46383A"/>
    <path d="M-30 -31h16v16h-16ZM-6 -31h16v16h-16ZM19 -31h14V0h-14Z" fill="${LIGHT}"/></g>`;
}

function specks(height: number, fallen: number): string {
  return repeat(70, (index) => {
    const size = 0.8 + scatter(index + 200) * 1.8;
    const y = (scatter(index + 100) * height + fallen * size) % height;
    return `<circle cx="${scatter(index + 1) * WIDTH}" cy="${y}" r="${size}" fill="#FFF" opacity="0.8"/>`;
  });
}

/** A scene as it looks some seconds into its clip. */
export function drawLandscape(name: SceneName, width: number, seconds = 0): Sharp {
  const scene: Scene = scenes[name];
  const sun = `cx="${scene.sun[0] * WIDTH}" cy="${scene.sun[1] * HEIGHT + seconds}" fill="${LIGHT}"`;
  const layers = [
    `<rect width="${WIDTH}" height="${HEIGHT}" fill="url(#sky)"/>`,
    scene.specks === 'stars' && specks(420, 0),
    `<circle ${sun} r="62" opacity="0.18"/><circle ${sun} r="42"/>`,
    hill(scene, 0) + hill(scene, 1),
    scene.water && water(scene, seconds),
    hill(scene, 2),
    scene.trees && trees(scene, scene.trees),
    scene.cottage && cottage(scene),
    hill(scene, 3),
    scene.specks === 'snow' && specks(HEIGHT, seconds * 18),
  ];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${WIDTH} ${HEIGHT}"
    width="${width}" height="${(width * HEIGHT) / WIDTH}">
    <linearGradient id="sky" x2="0" y2="0.56">
      <stop stop-color="${scene.sky[0]}"/><stop offset="1" stop-color="${scene.sky[1]}"/>
    </linearGradient>${layers.filter(Boolean).join('')}</svg>`;
  return sharp(Buffer.from(svg));
}

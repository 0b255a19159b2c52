// Draws the app's icons and splash pictures into assets/: node --import tsx scripts/drawIcons.ts
import sharp from 'sharp';
import { dusk, fixed, palettes } from '../src/lib/tokens';

const SIDE = 1024;
const RIDGES = [
  'M0 640C110 612 210 650 330 642S520 602 650 596 880 548 1024 562',
  'M0 742C120 716 230 722 350 748S590 752 700 720 920 690 1024 712',
  'M0 884C140 872 230 828 380 832S610 878 760 862 950 826 1024 830',
] as const;

function gradient(id: string, colors: readonly string[]): string {
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" x2="0" y2="1">${stops.join('')}</linearGradient>`;
}

function landscape(sunRadius: number): string {
  const hills = RIDGES.map(
    (ridge, index) =>
      `${gradient(`hill${index}`, dusk.hills[index] ?? [])}<path d="${ridge}V${SIDE}H0Z" fill="url(#hill${index})"/>`,
  );
  return `${gradient('sky', dusk.sky)}<rect width="${SIDE}" height="660" fill="url(#sky)"/>
    <circle cx="512" cy="${615 - sunRadius * 0.55}" r="${sunRadius}" fill="${dusk.sun}"/>${hills.join('')}`;
}

/** The sun over two ridges in one colour, inside the circle that Android never crops. */
function mark(color: string): string {
  const ridge = 'M282 580C350 552 420 588 512 570S670 534 742 552';
  return `<clipPath id="above"><path transform="translate(0 -44)" d="${ridge}V0H282Z"/></clipPath>
    <circle cx="512" cy="480" r="150" fill="${color}" clip-path="url(#above)"/>
    <path d="${ridge}M372 664C420 654 462 666 512 656S604 636 652 640" fill="none" stroke="${color}" stroke-width="34" stroke-linecap="round"/>`;
}

function rounded(picture: string): string {
  return `<clipPath id="tile"><rect width="${SIDE}" height="${SIDE}" rx="230"/></clipPath><g clip-path="url(#tile)">${picture}</g>`;
}

function draw(picture: string): ReturnType<typeof sharp> {
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE}" height="${SIDE}">${picture}</svg>`,
    ),
  );
}

void Promise.all([
  draw(landscape(200)).removeAlpha().toFile('assets/icon.png'),
  draw(landscape(140)).toFile('assets/adaptive-icon.png'),
  draw(mark(fixed.white)).toFile('assets/adaptive-icon-mono.png'),
  draw(mark(palettes.light.ink)).toFile('assets/splash.png'),
  draw(mark(palettes.dark.ink)).toFile('assets/splash-dark.png'),
  draw(rounded(landscape(240)))
    .resize(96)
    .toFile('assets/favicon.png'),
]);

import type { TextStyle } from 'react-native';

export type Scheme = 'light' | 'dark';

const light = {
  page: '#FFFFFF',
  /** Sheets and dialogs. */
  raised: '#FFFFFF',
  ink: '#111111',
  onInk: '#FFFFFF',
  quiet: '#66666B',
  well: '#F2F2F7',
  hairline: 'rgba(0, 0, 0, 0.08)',
  outline: 'rgba(0, 0, 0, 0.16)',
  /** The edge of an unticked box and the track of a switch that is off. */
  control: '#8E8E93',
  danger: '#C62F35',
  dangerWell: '#FDF1F1',
  scrim: 'rgba(0, 0, 0, 0.4)',
};

export type Palette = typeof light;

const dark: Palette = {
  page: '#0B0B0C',
  raised: '#141416',
  ink: '#F5F5F7',
  onInk: '#111111',
  quiet: '#A1A1A8',
  well: '#1C1C1E',
  hairline: 'rgba(255, 255, 255, 0.12)',
  outline: 'rgba(255, 255, 255, 0.22)',
  control: '#6E6E75',
  danger: '#FF7A7E',
  dangerWell: '#2A1517',
  scrim: 'rgba(0, 0, 0, 0.66)',
};

export const palettes: Record<Scheme, Palette> = { light, dark };

/** The same in both themes: the camera, the viewer, and whatever lies over a picture. */
export const fixed = {
  black: '#000000',
  white: '#FFFFFF',
  softWhite: 'rgba(255, 255, 255, 0.82)',
  clear: 'rgba(0, 0, 0, 0)',
  glass: 'rgba(28, 28, 30, 0.68)',
  glassEdge: 'rgba(255, 255, 255, 0.22)',
  shade: 'rgba(0, 0, 0, 0.66)',
  record: '#FF5A52',
} as const;

export interface Tint {
  ground: string;
  ink: string;
}

export const tints = {
  peach: { ground: '#F6E3D4', ink: '#7A3B10' },
  sky: { ground: '#DCE8F6', ink: '#1F4A7D' },
  sage: { ground: '#DFEEDF', ink: '#25592B' },
  lilac: { ground: '#EBDFF4', ink: '#5A3080' },
  rose: { ground: '#F5DEE2', ink: '#82263B' },
  paper: { ground: '#F3EEE5', ink: '#2E2620' },
} as const satisfies Record<string, Tint>;

/** The sign-in picture and the app icon: the sky from the top down, the hills from far to near. */
export const dusk = {
  sky: ['#1F2847', '#54416A', '#8C5A76', '#DE9674'],
  sun: '#FCEFD8',
  hills: [
    ['#8D6079', '#6B4862'],
    ['#58425F', '#3A2C45'],
    ['#29253B', '#171523'],
    ['#11101B', '#050408'],
  ],
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const radii = { sm: 12, md: 16, lg: 24, pill: 999 } as const;

export const sizes = {
  /** Between a control and its focus ring, which would not show against ink. */
  ringGap: 3,
  touch: 44,
  button: 54,
  smallButton: 36,
  fab: 58,
  overlay: 480,
} as const;

export const shadows = { floating: '0 6px 18px rgba(0, 0, 0, 0.24)' } as const;

export const durations = { press: 110, fade: 180, slide: 240 } as const;

// A phone finds a matching face for other scripts by itself; a browser has to be told.
function face(name: string, generic: string): string {
  return process.env.EXPO_OS === 'web' ? `${name}, ${generic}` : name;
}

export const fonts = {
  regular: face('InstrumentSans-Regular', 'sans-serif'),
  medium: face('InstrumentSans-Medium', 'sans-serif'),
  semibold: face('InstrumentSans-SemiBold', 'sans-serif'),
  bold: face('InstrumentSans-Bold', 'sans-serif'),
  serif: face('InstrumentSerif-Regular', 'serif'),
  serifItalic: face('InstrumentSerif-Italic', 'serif'),
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 42, lineHeight: 48, letterSpacing: -1 },
  hero: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  headline: { fontFamily: fonts.bold, fontSize: 23, lineHeight: 30, letterSpacing: -0.3 },
  bar: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22 },
  rowTitle: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 21 },
  large: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  reading: { fontFamily: fonts.regular, fontSize: 18, lineHeight: 28 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  strong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  control: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 14 },
  label: {
    fontFamily: fonts.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  serif: { fontFamily: fonts.serif, fontSize: 25, lineHeight: 30 },
  accent: { fontFamily: fonts.serifItalic, fontSize: 34, lineHeight: 42 },
  timer: {
    fontFamily: fonts.semibold,
    fontSize: 64,
    lineHeight: 74,
    fontVariant: ['tabular-nums'],
  },
} satisfies Record<string, TextStyle>;

/** How far the phone's text setting may enlarge type. What is already large grows less. */
export function mostGrowth(fontSize: number): number {
  return fontSize < 20 ? 2 : 1.5;
}

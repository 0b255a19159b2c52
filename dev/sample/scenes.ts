export interface Scene {
  sky: [top: string, horizon: string];
  /** From far to near. */
  hills: string[];
  /** Its place, as shares of the width and height. */
  sun: [x: number, y: number];
  water?: string;
  trees?: { shape: 'round' | 'pine'; color: string; fruit?: string };
  specks?: 'stars' | 'snow';
  cottage?: boolean;
}

export const scenes = {
  lake: {
    sky: ['#7FB0D8', '#EAF1EC'],
    hills: ['#8FB3BD', '#5F94A1', '#3C7580', '#24525B'],
    sun: [0.28, 0.3],
    water: '#9CC7D6',
  },
  orchard: {
    sky: ['#F0AE78', '#FCEBC8'],
    hills: ['#D9A86A', '#B88B4C', '#7F7D3F', '#4B5A2F'],
    sun: [0.72, 0.42],
    trees: { shape: 'round', color: '#3A4A27', fruit: '#E2573D' },
  },
  meadow: {
    sky: ['#A5D2E8', '#FBF6DC'],
    hills: ['#B9D3B0', '#93BE86', '#68A062', '#3F7A4A'],
    sun: [0.66, 0.27],
    cottage: true,
  },
  winter: {
    sky: ['#8E9FC4', '#F6E1E0'],
    hills: ['#B4BCD8', '#CBD3E8', '#E2E8F4', '#F8FAFE'],
    sun: [0.3, 0.44],
    trees: { shape: 'pine', color: '#3D5468' },
    specks: 'snow',
    cottage: true,
  },
  night: {
    sky: ['#0E1533', '#46508A'],
    hills: ['#353D70', '#272D58', '#1A1E40', '#0F1129'],
    sun: [0.7, 0.28],
    trees: { shape: 'pine', color: '#0F1129' },
    specks: 'stars',
  },
  coast: {
    sky: ['#6D5B97', '#F9B88C'],
    hills: ['#B9798A', '#8A5E82', '#54436B', '#2F2A4A'],
    sun: [0.6, 0.43],
    water: '#E39C8E',
  },
  autumn: {
    sky: ['#B9CCCB', '#FAEBD3'],
    hills: ['#D8B996', '#CE9560', '#B26539', '#7A3B26'],
    sun: [0.34, 0.33],
    trees: { shape: 'round', color: '#EDB03F' },
  },
  blossom: {
    sky: ['#C4D7F0', '#FDEFEA'],
    hills: ['#C9D9C6', '#A9C8A2', '#86B183', '#5C9168'],
    sun: [0.74, 0.3],
    trees: { shape: 'round', color: '#F5C1CF', fruit: '#FFFFFF' },
  },
  harbour: {
    sky: ['#4F9FB8', '#F4EEDA'],
    hills: ['#A9BFB4', '#7FA39B', '#E3CFA3', '#CDAF78'],
    sun: [0.76, 0.25],
    water: '#4E9FAE',
  },
  dawn: {
    sky: ['#9C8FC2', '#FCD9BE'],
    hills: ['#D3A9B4', '#A888A8', '#766A96', '#474673'],
    sun: [0.4, 0.47],
    trees: { shape: 'pine', color: '#383762' },
  },
} satisfies Record<string, Scene>;

export type SceneName = keyof typeof scenes;

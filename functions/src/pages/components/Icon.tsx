import type { ReactElement } from 'react';

const outlines = {
  leaf: 'M4 4c0 9 3 15 9.5 15 3.5 0 5.5-2.5 5.5-5.5C19 6 10 7 4 4Zm6 8c3 3 6.5 5.2 11 6',
  check: 'm5 12.5 4.5 4.5L19 7',
  clock: 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18Zm0 4v5.5h4',
  alert: 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18Zm0 4.5V13m0 3.2v.1',
  keep: 'M9 8H7a2 2 0 0 0-2 2v9a2 2 0 0 0 2 2h10a2 2 0 0 0 2-2v-9a2 2 0 0 0-2-2h-2m-3-5v13m-3.5-3.5L12 16l3.5-3.5',
  mail: 'M5 5h14a2 2 0 0 1 2 2v10a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2Zm1 3.5 6 4.5 6-4.5',
  bell: 'M4.5 17c1.5-1.8 2-3 2-7a5.5 6.5 0 0 1 11 0c0 4 .5 5.2 2 7Zm5 1a2.5 3 0 0 0 5 0',
  microphone:
    'M9 5.5v6a3 3 0 0 0 6 0v-6a3 3 0 0 0-6 0ZM5.5 10v1.5a6.5 6.5 0 0 0 13 0V10M12 18v3.5m-3.5 0h7',
  clip: 'M10 8v8a2 2 0 0 0 4 0V6a3.5 3.5 0 0 0-7 0v10.5a5 5 0 0 0 10 0V8',
  camera:
    'M5 7h2.5L9 4.5h6L16.5 7H19a2 2 0 0 1 2 2v8.5a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V9a2 2 0 0 1 2-2Zm7 2.5a3.5 3.5 0 1 0 0 7 3.5 3.5 0 0 0 0-7Z',
  video:
    'M5 6h8a2.5 2.5 0 0 1 2.5 2.5v7A2.5 2.5 0 0 1 13 18H5a2.5 2.5 0 0 1-2.5-2.5v-7A2.5 2.5 0 0 1 5 6Zm10.5 4.5 6-3.5v10l-6-3.5',
  file: 'M12.5 3H7a2 2 0 0 0-2 2v14a2 2 0 0 0 2 2h10a2 2 0 0 0 2-2V9.5Zm0 0v4.5a2 2 0 0 0 2 2H19',
  enlarge: 'M14 4h6v6m0-6-6.5 6.5M10 20H4v-6m0 6 6.5-6.5',
  close: 'm6 6 12 12M18 6 6 18',
};

const solids = {
  play: 'M8 5.5v13L19 12Z',
  pause: 'M7 5.5h2.5v13H7Zm7.5 0H17v13h-2.5Z',
  stop: 'M7 7h10v10H7Z',
  lock: 'M6.5 11h11v8.5h-11ZM9 11V7.5a3 3 0 0 1 6 0V11 7.5a3 3 0 0 0-6 0Z',
};

const shapes = { ...outlines, ...solids };

export type IconName = keyof typeof shapes;

export function Icon({ name }: { name: IconName }): ReactElement {
  return (
    <svg className={name in solids ? 'icon solid' : 'icon'} viewBox="0 0 24 24" aria-hidden>
      <path d={shapes[name]} />
    </svg>
  );
}

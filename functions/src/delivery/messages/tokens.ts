/** The web pages' look, as literal values: mail apps know neither CSS variables nor our fonts. */
export const light = {
  page: '#FBF8F3',
  ink: '#111111',
  onInk: '#FFFFFF',
  quiet: '#66666B',
  hairline: '#E7E4E0',
  avatar: '#F5DEE2',
  onAvatar: '#82263B',
};

export const dark = {
  page: '#0B0B0C',
  ink: '#F5F5F7',
  onInk: '#111111',
  quiet: '#A1A1A8',
  hairline: '#282829',
};

export const fonts = {
  sans: '-apple-system,Segoe UI,Roboto,Helvetica,Arial,sans-serif',
  serif: 'Instrument Serif,Iowan Old Style,Georgia,serif',
};

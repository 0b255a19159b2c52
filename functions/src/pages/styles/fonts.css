/* Text shows at once in a fallback face. Where ranges overlap, the later rule is tried first. */
@font-face {
  font-family: 'Instrument Sans';
  font-weight: 400;
  font-style: normal;
  font-display: swap;
  src: url('../fonts/instrument-sans-latin-ext-400-normal.woff2');
  unicode-range: U+100-328, U+1E80-1EF3;
}
@font-face {
  font-family: 'Instrument Sans';
  font-weight: 400;
  font-style: normal;
  font-display: swap;
  src: url('../fonts/instrument-sans-latin-400-normal.woff2');
  unicode-range: U+0-FF, U+131, U+152-153, U+2000-2212;
}
@font-face {
  font-family: 'Instrument Sans';
  font-weight: 600;
  font-style: normal;
  font-display: swap;
  src: url('../fonts/instrument-sans-latin-ext-600-normal.woff2');
  unicode-range: U+100-328, U+1E80-1EF3;
}
@font-face {
  font-family: 'Instrument Sans';
  font-weight: 600;
  font-style: normal;
  font-display: swap;
  src: url('../fonts/instrument-sans-latin-600-normal.woff2');
  unicode-range: U+0-FF, U+131, U+152-153, U+2000-2212;
}
@font-face {
  font-family: 'Instrument Serif';
  font-weight: 400;
  font-style: normal;
  font-display: swap;
  src: url('../fonts/instrument-serif-latin-ext-400-normal.woff2');
  unicode-range: U+100-328, U+1E80-1EF3;
}
@font-face {
  font-family: 'Instrument Serif';
  font-weight: 400;
  font-style: normal;
  font-display: swap;
  src: url('../fonts/instrument-serif-latin-400-normal.woff2');
  unicode-range: U+0-FF, U+131, U+152-153, U+2000-2212;
}
@font-face {
  font-family: 'Instrument Serif';
  font-weight: 400;
  font-style: italic;
  font-display: swap;
  src: url('../fonts/instrument-serif-latin-ext-400-italic.woff2');
  unicode-range: U+100-328, U+1E80-1EF3;
}
@font-face {
  font-family: 'Instrument Serif';
  font-weight: 400;
  font-style: italic;
  font-display: swap;
  src: url('../fonts/instrument-serif-latin-400-italic.woff2');
  unicode-range: U+0-FF, U+131, U+152-153, U+2000-2212;
}

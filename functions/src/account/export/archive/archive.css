/* On top of the web pages' styles. Covers keep their tints in both themes, as in the app. */
:root {
  --peach: #f6e3d4;
  --on-peach: #7a3b10;
  --paper: #f1ebe0;
  --on-paper: #2e2620;
}

.archive {
  --across: 2;
  max-width: 68rem;
}
@media (min-width: 640px) {
  .archive {
    --across: 3;
  }
}
@media (min-width: 960px) {
  .archive {
    --across: 4;
  }
}

.masthead {
  max-width: 34rem;
  margin: 0 auto 40px;
  text-align: center;
}
.masthead .sender {
  display: block;
}
.masthead .avatar {
  width: 64px;
  height: 64px;
  margin: 0 auto 14px;
  font-size: 22px;
}
.masthead h1 {
  margin: 8px 0 12px;
  font-size: clamp(2.375rem, 11vw, 4.25rem);
}

.aside {
  margin-top: 20px;
  padding: 0 18px;
  border-radius: 16px;
  background: var(--well);
  font-size: 0.9375rem;
  text-align: start;
}
.aside[open] {
  padding-bottom: 12px;
}
.aside summary {
  padding: 12px 0;
  font-weight: 600;
  cursor: pointer;
}
.aside p + p {
  margin-top: 6px;
}
.parts {
  padding: 0;
  list-style: none;
}
.parts a {
  display: block;
  padding: 11px 0;
  text-decoration: none;
}
.parts a[href] strong {
  text-decoration: underline;
  text-underline-offset: 3px;
}

.finder {
  display: flex;
  flex-wrap: wrap-reverse;
  gap: 8px 32px;
  align-items: center;
  padding-bottom: 8px;
  border-bottom: 1px solid var(--hairline);
}
.jumps {
  display: flex;
  flex: 100 1 16rem;
  flex-wrap: wrap;
  column-gap: 18px;
}
.jumps a,
.sheet nav a {
  min-width: 44px;
  padding: 11px 0;
  font-size: 0.9375rem;
  font-weight: 600;
  text-decoration: none;
}
.jumps a:hover,
.sheet nav a:hover,
.tile:hover strong {
  text-decoration: underline;
  text-underline-offset: 3px;
}
.finder .field {
  flex: 1 0 17.5rem;
  width: auto;
  min-width: 0;
  padding: 10px 18px;
  border-radius: 24px;
  font-size: 1rem;
}
.found:not(:empty) {
  margin-top: 20px;
  color: var(--quiet);
  font-size: 0.9375rem;
}

.overview section {
  padding: 28px 0 12px;
}
.overview h2 {
  margin-bottom: 18px;
  font: 400 2.25rem/1.1 var(--serif);
}
.overview small {
  display: block;
  color: var(--quiet);
  font-size: 0.875rem;
}

/* Only the years on screen are laid out, so a lifetime opens as quickly as a month. */
.tiles {
  display: grid;
  grid-template-columns: repeat(var(--across), minmax(0, 1fr));
  gap: 26px clamp(12px, 2vw, 20px);
  margin: -6px;
  padding: 6px;
  content-visibility: auto;
  contain-intrinsic-height: auto
    calc(var(--count) / var(--across) * (min(90vw, 68rem) / var(--across) + 4rem));
}
.tile {
  position: relative;
  line-height: 1.35;
  text-decoration: none;
  border-radius: 16px;
}
.tile strong {
  display: -webkit-box;
  overflow: hidden;
  margin: 10px 0 1px;
  font-size: 1rem;
  font-weight: 600;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
.cover {
  position: relative;
  display: grid;
  overflow: hidden;
  place-items: center;
  aspect-ratio: 1;
  border-radius: 16px;
  background: var(--well);
}
.cover > .icon {
  font-size: 2rem;
  stroke-width: 1.2;
}
.cover img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.cover[data-kind='audio'] {
  background: var(--peach);
  color: var(--on-peach);
}
.cover[data-kind='text'] {
  background: var(--paper);
  color: var(--on-paper);
}
.cover q {
  display: -webkit-box;
  overflow: hidden;
  width: 80%;
  margin-top: 8%;
  font: 400 clamp(1rem, 10.5vw / var(--across), 1.75rem) / 1.2 var(--serif);
  quotes: none;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 3;
}
.skyline {
  width: 74%;
  height: 36%;
  overflow: visible;
}
.skyline path {
  stroke: currentColor;
  stroke-width: clamp(2.5px, 0.4vw, 4px);
  stroke-linecap: round;
  vector-effect: non-scaling-stroke;
}
.badge,
.runtime {
  position: absolute;
  padding: 3px 9px;
  border-radius: 12px;
  font-size: 0.75rem;
  font-weight: 600;
}
.badge {
  top: 10px;
  left: 10px;
  background: var(--white);
  color: var(--black);
}
.runtime {
  right: 8px;
  bottom: 8px;
  display: flex;
  gap: 4px;
  align-items: center;
}
img + .runtime {
  background: var(--glass);
  color: var(--white);
}

.panels {
  columns: 24rem;
  column-gap: 20px;
}
.panel {
  margin-bottom: 20px;
  padding: 22px;
  border: 1px solid var(--outline);
  border-radius: 24px;
  font-size: 1.0625rem;
  break-inside: avoid;
}
.panel h3 {
  margin-bottom: 8px;
  font: 400 1.625rem/1.2 var(--serif);
}
.reply {
  margin-top: 16px;
  padding-top: 16px;
  border-top: 1px solid var(--hairline);
}
.reply .said {
  margin-top: 6px;
}
.reply a {
  display: inline-block;
  margin-bottom: -10px;
  padding: 10px 0;
  font-weight: 600;
  text-underline-offset: 3px;
}

.persons {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(19rem, 100%), 1fr));
  column-gap: 28px;
  margin: -8px 0 20px;
  padding: 0;
}
.persons li {
  padding: 12px 0;
  border-bottom: 1px solid var(--hairline);
  font-size: 1rem;
  line-height: 1.35;
}
.persons strong {
  font-weight: 600;
}
.persons .avatar {
  background: var(--well);
  color: var(--ink);
}

.sheet {
  position: fixed;
  z-index: 1;
  inset: 0;
  display: none;
  overflow: auto;
  padding: 0 var(--gutter) 48px;
  background: var(--page);
  overscroll-behavior: contain;
}
.sheet:target {
  display: block;
}
.sheet nav {
  display: flex;
  gap: 20px;
  max-width: 68rem;
  margin: 0 auto;
  padding: 8px 0;
  border-bottom: 1px solid var(--hairline);
}
.sheet nav a:first-child {
  margin-inline-end: auto;
}
.sheet nav a:first-child::before {
  display: inline-block;
  width: 9px;
  height: 9px;
  margin: 0 8px 1px 2px;
  border: solid;
  border-width: 0 0 2px 2px;
  content: '';
  transform: rotate(45deg);
}
.sheet .caption bdi {
  display: block;
}
.sheet .memory {
  margin: 0 auto;
  padding-top: clamp(24px, 7vh, 64px);
}
.sheet .memory:not(.wide, .letter) {
  max-width: 30rem;
}
.sheet video,
.sheet .picture {
  width: auto;
  max-width: 100%;
  max-height: max(20rem, 100vh - 21rem);
  margin: 0 auto;
}

@media print {
  .finder,
  .sheet nav,
  .viewing .overview {
    display: none;
  }
  .viewing {
    overflow: visible;
  }
  .sheet {
    position: static;
    overflow: visible;
  }
}

*,
::before,
::after {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
html {
  height: 100%;
  -webkit-text-size-adjust: 100%;
}
body {
  display: flex;
  flex-direction: column;
  min-height: 100%;
  padding: 0 var(--gutter);
  background: var(--page);
  color: var(--ink);
  font: 1.125rem/1.5 var(--sans);
  font-synthesis: weight;
  overflow-wrap: break-word;
  -webkit-font-smoothing: antialiased;
}
main {
  flex: 1 0 auto;
  width: 100%;
  max-width: 30rem;
  margin: 0 auto;
  padding: clamp(32px, 11vh, 104px) 0 40px;
}
h1 {
  font: 400 2.25rem/1.1 var(--serif);
  letter-spacing: -0.01em;
}
h1.modest {
  font-size: 1.875rem;
  line-height: 1.25;
}
a {
  color: inherit;
}
button,
input,
textarea {
  color: inherit;
  font: inherit;
}
button {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
  touch-action: manipulation;
}
:focus {
  outline: 2px solid var(--ink);
  outline-offset: 3px;
}
:focus:not(:focus-visible),
[tabindex='-1']:focus {
  outline: none;
}

.icon {
  flex: none;
  width: 1.2em;
  height: 1.2em;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.6;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.icon.solid {
  fill: currentColor;
}
.quiet {
  color: var(--quiet);
}
.caption {
  margin-top: 10px;
  color: var(--quiet);
  font-size: 0.875rem;
  text-align: center;
  text-wrap: balance;
}
.problem {
  color: var(--danger);
  font-size: 1.0625rem;
}
.problem:not(:empty) {
  margin-top: 16px;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  width: 100%;
  max-width: 30rem;
  min-height: 54px;
  margin: 22px auto 0;
  padding: 10px 24px;
  border: 1px solid var(--ink);
  border-radius: 27px;
  background: var(--ink);
  color: var(--on-ink);
  font-size: 1.0625rem;
  font-weight: 600;
  line-height: 1.25;
  text-align: center;
  text-decoration: none;
  -webkit-tap-highlight-color: transparent;
}
.button.outlined {
  background: none;
  color: var(--ink);
}
.button + .button {
  margin-top: 12px;
}
.button .icon {
  margin-inline-end: 8px;
}
.button:disabled {
  opacity: 0.6;
  cursor: default;
}
.plain {
  display: table;
  min-height: 44px;
  margin: 0 auto;
  padding: 10px 12px;
  font-size: 1rem;
  font-weight: 600;
  text-decoration: underline;
  text-underline-offset: 3px;
}
.round {
  display: grid;
  flex: none;
  place-items: center;
  width: 58px;
  height: 58px;
  border-radius: 50%;
  background: var(--ink);
  color: var(--on-ink);
  font-size: 20px;
}
.button:active,
button:active {
  opacity: 0.8;
}

@media (prefers-reduced-motion: no-preference) {
  .button,
  button {
    transition: transform 110ms;
  }
  .button:active,
  button:active {
    transform: scale(0.98);
  }
}

.field {
  display: block;
  width: 100%;
  padding: 14px 16px;
  border: 1px solid var(--outline);
  border-radius: 16px;
  background: var(--field);
  -webkit-appearance: none;
  appearance: none;
}
.field:focus {
  outline-offset: -1px;
}
.field::placeholder {
  color: var(--quiet);
  opacity: 1;
}

.sender {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  gap: 12px;
  align-items: center;
}
.avatar {
  display: grid;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 50%;
  background: var(--avatar);
  color: var(--on-avatar);
  font-size: 15px;
  font-weight: 600;
  object-fit: cover;
}
.eyebrow {
  color: var(--quiet);
  font-size: 0.8125rem;
  font-weight: 600;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

footer {
  padding-bottom: 28px;
  color: var(--quiet);
  font-size: 0.875rem;
  text-align: center;
}
footer .icon {
  margin-inline-end: 5px;
  vertical-align: -0.22em;
}
footer a {
  display: inline-block;
  padding: 12px 10px;
  text-underline-offset: 3px;
  text-decoration-color: var(--unplayed);
}
.wordmark {
  margin-top: 2px;
  font-size: 1rem;
  font-weight: 600;
  letter-spacing: -0.02em;
}
.wordmark i,
.accent {
  font: italic 400 1.15em/1 var(--serif);
  letter-spacing: 0;
}

@media print {
  body {
    display: block;
    padding: 0;
  }
  main {
    padding-top: 0;
  }
  footer a,
  .private,
  .button,
  .caption {
    display: none;
  }
}
@page {
  margin: 24mm 22mm;
}

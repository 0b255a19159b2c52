.voice,
.card {
  padding: 16px;
  border-radius: 24px;
  background: var(--well);
}
.voice audio {
  display: block;
  width: 100%;
}
.voice-controls,
.card {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  column-gap: 14px;
  align-items: center;
}
.voice.playing .icon:first-child,
.voice:not(.playing) .icon:last-child {
  display: none;
}
.wave {
  position: relative;
  padding: 8px 0;
  cursor: pointer;
  touch-action: pan-y;
}
.wave input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  pointer-events: none;
}
.bars {
  display: block;
  width: 100%;
  height: 42px;
  overflow: visible;
  border-radius: 4px;
}
.wave input:focus + svg {
  outline: 2px solid var(--ink);
  outline-offset: 5px;
}
.bars path {
  stroke: var(--unplayed);
  stroke-width: 3px;
  stroke-linecap: round;
  vector-effect: non-scaling-stroke;
}
.bars .played {
  stroke: var(--ink);
}
.times {
  display: flex;
  grid-column: 2;
  justify-content: space-between;
  margin-bottom: -4px;
  color: var(--quiet);
  font-size: 0.875rem;
  font-variant-numeric: tabular-nums;
}

.card {
  max-width: 30rem;
  margin: 0 auto;
  color: var(--quiet);
  font-size: 0.9375rem;
  line-height: 1.4;
  text-align: start;
}
.card strong {
  display: block;
  margin-bottom: 2px;
  color: var(--ink);
  font-size: 1.0625rem;
  font-weight: 600;
}
.card span.round {
  background: var(--page);
  color: var(--ink);
}

.answer {
  padding-top: clamp(28px, 7vh, 88px);
}
.answer h1 {
  margin: 18px 0 22px;
  white-space: pre-line;
}
.answer textarea {
  min-height: 180px;
  max-height: 70vh;
  resize: none;
  field-sizing: content;
}
.answer .count {
  text-align: end;
}
.answer .send {
  margin-top: 28px;
}
.status {
  font-size: 1rem;
  text-align: center;
}
.status:not(:empty) {
  margin-top: 12px;
}

progress {
  display: block;
  width: 100%;
  height: 8px;
  margin-top: 20px;
  overflow: hidden;
  border: 0;
  border-radius: 4px;
  background: var(--outline);
  -webkit-appearance: none;
  appearance: none;
}
progress::-webkit-progress-bar {
  background: none;
}
progress::-webkit-progress-value {
  background: var(--ink);
}
progress::-moz-progress-bar {
  background: var(--ink);
}

.attaching {
  min-width: 0;
  margin-top: 12px;
  padding: 0;
  border: 0;
}
.attaching:disabled .plain {
  display: none;
}
.ways {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 10px;
}
.picker {
  display: grid;
}
.way {
  min-height: 82px;
  padding: 8px 4px;
  border: 1px solid var(--outline);
  border-radius: 16px;
  font-size: 0.9375rem;
  font-weight: 600;
  line-height: 1.25;
}
.way .icon {
  display: block;
  margin: 0 auto 7px;
  font-size: 19px;
}
.by-camera .way {
  min-height: 54px;
}
.by-camera .icon {
  display: inline;
  margin: 0 7px 0 0;
  font-size: 17px;
  vertical-align: -5px;
}

/* A computer's browser has no camera picker, and would only ask for a file. */
@media (pointer: fine) {
  .by-camera {
    display: none;
  }
}

.recording {
  padding: 18px 16px 16px;
  border-radius: 24px;
  background: var(--well);
  font-weight: 600;
  font-variant-numeric: tabular-nums;
  text-align: center;
}
.recording p::before {
  content: '';
  display: inline-block;
  width: 11px;
  height: 11px;
  margin-right: 8px;
  border-radius: 50%;
  background: var(--danger);
}
.recording .bars {
  margin-top: 14px;
}
.recording .bars path {
  stroke: var(--ink);
}
.attached img {
  width: 72px;
  height: 72px;
  border-radius: 12px;
  object-fit: cover;
}
.attached img:not([hidden]) + .round {
  display: none;
}
.choices {
  display: flex;
  margin-top: 4px;
}

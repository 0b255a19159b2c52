.memory {
  text-align: center;
}
.memory.wide {
  max-width: 52rem;
  padding-top: clamp(24px, 6vh, 56px);
}
.memory.upright {
  max-width: 30rem;
}
.memory header {
  max-width: 34rem;
  margin: 0 auto 24px;
}
.memory .sender {
  display: block;
}
.memory .avatar {
  width: 56px;
  height: 56px;
  margin: 0 auto 14px;
  font-size: 20px;
}
.memory h1 {
  margin: 8px 0 10px;
  text-wrap: balance;
}
.memory h1:not(.modest) {
  font-size: clamp(2.375rem, 11.3vw, 3.25rem);
}
.facts {
  color: var(--quiet);
  font-size: 0.9375rem;
  line-height: 1.45;
  text-wrap: balance;
}
.caption.last-day {
  text-wrap: pretty;
}
.note {
  margin-top: 22px;
}
.prose p {
  white-space: pre-wrap;
}
.prose p + p {
  margin-top: 1.3em;
}
.words {
  max-width: 34rem;
  margin: 26px auto 0;
  font-size: 1.1875rem;
  line-height: 1.58;
  text-align: start;
}
.preview {
  max-width: 30rem;
  margin: 0 auto 28px;
  padding: 10px 16px;
  border-radius: 12px;
  background: var(--well);
  font-size: 0.875rem;
  text-align: center;
  text-wrap: balance;
}

.memory.letter {
  max-width: 34rem;
  text-align: start;
}
.letter header {
  padding-bottom: 22px;
  border-bottom: 1px solid var(--hairline);
}
.letter .avatar {
  margin-inline-start: 0;
}
.letter .initials {
  display: none;
}
.letter .button,
.letter .preview {
  max-width: none;
}

/* Setting up a picture or a player is slow, so the first frame holds only the words above it. */
.wide .media,
.wide .media ~ *,
.wide + footer {
  animation: after-the-words 1ms;
}
@keyframes after-the-words {
  from,
  to {
    visibility: hidden;
    content-visibility: hidden;
  }
}
video,
.picture {
  display: block;
  width: 100%;
  height: auto;
  border-radius: 16px;
}
video {
  max-height: 78vh;
  background: var(--well);
}
.film {
  position: relative;
}
.film .glass {
  top: calc(50% - 38px);
  right: calc(50% - 38px);
  width: 76px;
  height: 76px;
  font-size: 28px;
}
.photo {
  position: relative;
  display: block;
  overflow: hidden;
  border-radius: 16px;
  background: var(--well);
  cursor: zoom-in;
}
.picture {
  position: relative;
}
.stand-in {
  position: absolute;
  left: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.glass {
  position: absolute;
  right: 12px;
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  border: 1px solid var(--glass-edge);
  border-radius: 50%;
  background: var(--glass);
  color: var(--white);
}
.photo .glass {
  bottom: 12px;
}

@media screen and (max-width: 540px) {
  .wide .media {
    margin: 0 calc(-1 * var(--gutter));
  }
  video,
  .photo,
  .picture {
    border-radius: 0;
  }
}

.viewing {
  overflow: hidden;
}
.viewer {
  position: fixed;
  z-index: 1;
  inset: 0;
  background: var(--black);
}
.viewer :focus {
  outline-color: var(--white);
}
.viewer .close {
  z-index: 1;
  top: 12px;
}
.pane {
  height: 100%;
  overflow: auto;
}
.zoom {
  position: relative;
  display: block;
  width: 100%;
  height: 100%;
  cursor: zoom-in;
}
.viewer .zoom {
  outline-offset: -4px;
  opacity: 1;
  transform: none;
}
.zoom[aria-pressed='true'] {
  width: 250%;
  height: 250%;
  cursor: zoom-out;
}
.zoom .picture {
  position: absolute;
  top: 0;
  height: 100%;
  border-radius: 0;
  object-fit: contain;
}

@media print {
  .preview,
  .glass,
  .viewer {
    display: none;
  }
  .memory.letter,
  .letter header {
    max-width: none;
  }
  .note,
  .words {
    max-width: none;
    font-size: 12.5pt;
    orphans: 3;
    widows: 3;
  }
}

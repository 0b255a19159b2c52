import type { ReactElement } from 'react';

const LONG_TITLE = 56;
// Other scripts fall back to a face that is wider and taller than our serif.
const OTHER_SCRIPT = /[^\P{L}\p{Script=Latin}]/u;

export function Title({ text }: { text: string }): ReactElement {
  const modest = text.length > LONG_TITLE || OTHER_SCRIPT.test(text);
  return (
    <h1 dir="auto" className={modest ? 'modest' : undefined}>
      {text}
    </h1>
  );
}

/** Running text with its paragraphs and line breaks, each paragraph in its own direction. */
export function Prose({ text, className }: { text: string; className: string }): ReactElement {
  return (
    <div className={`prose ${className}`}>
      {text.split(/\n\s*\n/).map((paragraph, index) => (
        <p key={index} dir="auto">
          {paragraph}
        </p>
      ))}
    </div>
  );
}

import { formatLongDate } from '@domain/format';
import type { ReactElement } from 'react';
import { LinkButton } from '../../../pages/components/Button';
import { VoicePlayer } from '../../../pages/components/VoicePlayer';
import { Prose, Title } from '../../../pages/components/Words';
import { madeLine } from '../../../pages/memory/wording';
import { fileNames, type Part, type ShownMemory } from '../part';
import { hrefOf, OVERVIEW, sheetIdOf } from './addresses';

interface MemorySheetProps {
  shown: ShownMemory;
  part: Part;
  newerId: string | undefined;
  olderId: string | undefined;
}

/** A browser would run such a file, which may have come from someone who answered a Spark. */
const CAN_HOLD_SCRIPT = /\.([msx]?ht(ml?)?|svgz?|x[ms]lt?)$|\/[^./]*$/i;
const LAYOUTS = { video: 'wide', photo: 'wide', text: 'letter', audio: '', upload: '' };

function standingOf({ memory, recipients }: ShownMemory, timeZone: string): string {
  const { status, sentAt, sendAt } = memory;
  const on = (at: number | null): string => (at ? ` on ${formatLongDate(at, timeZone)}` : '');
  const to = recipients && ` to ${recipients}`;
  if (status === 'sent') return `Sent${to}${on(sentAt)}`;
  if (status === 'scheduled') return `Set to go${to}${on(sendAt)}`;
  const state = { held: 'Held', draft: 'A draft', cancelled: 'Cancelled, never sent' }[status];
  return recipients ? `${state} · for ${recipients}` : state;
}

function Player({
  shown: { memory, paths },
  src,
}: {
  shown: ShownMemory;
  src: string;
}): ReactElement | null {
  const { kind, title, waveform, durationSec } = memory;
  const poster = paths.coverFile ? hrefOf(paths.coverFile) : undefined;
  if (kind === 'audio')
    return <VoicePlayer src={src} waveform={waveform} durationSec={durationSec} />;
  if (kind === 'photo') return <img className="picture" src={src} alt={title} loading="lazy" />;
  if (kind !== 'video') return null;
  return (
    <video src={src} poster={poster} aria-label={title} preload="metadata" controls playsInline />
  );
}

/** One memory, laid over the overview while the address names it. */
export function MemorySheet({ shown, part, newerId, olderId }: MemorySheetProps): ReactElement {
  const { memory, paths } = shown;
  const { kind, title, note, text, source, milestoneLabel } = memory;
  const { timeZone } = part.owner;
  const file = kind === 'text' ? paths.textFile : paths.file;
  return (
    <div id={sheetIdOf(memory.id)} className="sheet" role="dialog" aria-label={title} tabIndex={-1}>
      <nav aria-label="Memories">
        <a href={OVERVIEW}>All memories</a>
        {newerId && <a href={`#${sheetIdOf(newerId)}`}>Newer</a>}
        {olderId && <a href={`#${sheetIdOf(olderId)}`}>Older</a>}
      </nav>
      <article className={`memory ${LAYOUTS[kind]}`}>
        <header>
          <Title text={title} />
          <div className="facts">
            {source && (
              <p>
                <bdi>{source.personName}</bdi>’s answer to “<bdi>{source.prompt}</bdi>”
              </p>
            )}
            <p>{madeLine(memory, memory.createdAt, timeZone)}</p>
            <p>{standingOf(shown, timeZone)}</p>
            {milestoneLabel && (
              <p>
                Kept for <bdi className="accent">{milestoneLabel}</bdi>
              </p>
            )}
          </div>
          {note && <Prose className="note" text={note} />}
        </header>
        {/* Mere text to a browser with scripts, until the sheet opens: thousands of players cost nothing. */}
        {paths.file && (
          <noscript>
            <div className="media">
              <Player shown={shown} src={hrefOf(paths.file)} />
            </div>
          </noscript>
        )}
        {text && <Prose className="words" text={text} />}
        {file ? (
          <>
            {!CAN_HOLD_SCRIPT.test(file) && (
              <LinkButton href={hrefOf(file)} icon="file" outlined>
                Open the file
              </LinkButton>
            )}
            <p className="caption">
              In this folder as <bdi>{file}</bdi>
            </p>
          </>
        ) : (
          kind !== 'text' && (
            <p className="problem">
              Its file is not in this export. “{fileNames.missing}” says why.
            </p>
          )
        )}
      </article>
    </div>
  );
}

import { formatDuration, kindLabels } from '@domain/format';
import type { MemoryStatus } from '@domain/records/memory';
import { cleanLine, shorten } from '@domain/text';
import type { CSSProperties, ReactElement } from 'react';
import { Icon, type IconName } from '../../../pages/components/Icon';
import { barPaths } from '../../../pages/waveBars';
import { calendarIn, type Calendar } from '../naming';
import type { Part, ShownMemory } from '../part';
import { hrefOf, sheetIdOf } from './addresses';

const OPENING_WORDS = 110;
const ICONS = {
  video: 'video',
  audio: 'microphone',
  photo: 'camera',
  text: 'mail',
  upload: 'file',
} satisfies Record<string, IconName>;
const BADGES: Partial<Record<MemoryStatus, string>> = {
  draft: 'Draft',
  scheduled: 'Scheduled',
  held: 'Held',
  cancelled: 'Cancelled',
};

function Picture({ shown: { memory, paths } }: { shown: ShownMemory }): ReactElement {
  const picture = paths.coverFile ?? (memory.kind === 'photo' ? paths.file : null);
  if (picture) return <img src={hrefOf(picture)} alt="" loading="lazy" />;
  if (memory.kind === 'text')
    return <q dir="auto">{cleanLine(shorten(memory.text ?? '', OPENING_WORDS))}</q>;
  if (memory.kind !== 'audio') return <Icon name={ICONS[memory.kind]} />;
  return (
    <svg className="skyline" viewBox="0 0 100 100" preserveAspectRatio="none">
      <path
        d={barPaths(memory.waveform)
          .filter((_, bar) => bar % 2)
          .join('')}
      />
    </svg>
  );
}

function Tile({ shown, calendar }: { shown: ShownMemory; calendar: Calendar }): ReactElement {
  const { id, kind, title, status, durationSec, createdAt } = shown.memory;
  return (
    <a className="tile" href={`#${sheetIdOf(id)}`}>
      <span className="cover" data-kind={kind} aria-hidden>
        <Picture shown={shown} />
        {durationSec ? (
          <span className="runtime">
            <Icon name={ICONS[kind]} />
            {formatDuration(durationSec)}
          </span>
        ) : null}
      </span>
      <strong dir="auto">{title}</strong>
      <small>
        {kindLabels[kind]} · {calendar.shortDay(createdAt)}
      </small>
      {BADGES[status] && <span className="badge">{BADGES[status]}</span>}
    </a>
  );
}

export function Gallery({ part }: { part: Part }): ReactElement {
  const calendar = calendarIn(part.owner.timeZone);
  const years = new Map<string, ShownMemory[]>();
  for (const shown of part.memories) {
    const year = calendar.day(shown.memory.createdAt).slice(0, 4);
    if (!years.get(year)?.push(shown)) years.set(year, [shown]);
  }

  return (
    <>
      <nav className="finder" aria-label="In this archive">
        <div className="jumps">
          {[...years.keys()].map((year) => (
            <a key={year} href={`#year-${year}`}>
              {year}
            </a>
          ))}
          {part.sparks.length > 0 && <a href="#sparks">Sparks</a>}
          {part.people.length > 0 && <a href="#people">People</a>}
        </div>
        <input
          className="field"
          type="search"
          aria-label="Search"
          placeholder="Search titles, words and people"
          hidden
        />
      </nav>
      <p className="found" role="status" />
      {[...years].map(([year, memories]) => (
        <section key={year} id={`year-${year}`} className="year">
          <h2>{year}</h2>
          <div className="tiles" style={{ '--count': memories.length } as CSSProperties}>
            {memories.map((shown) => (
              <Tile key={shown.memory.id} shown={shown} calendar={calendar} />
            ))}
          </div>
        </section>
      ))}
    </>
  );
}

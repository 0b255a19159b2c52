import { formatBytes } from '@domain/format';
import { isWhole, type Memory } from '@domain/records/memory';
import type { ReactElement } from 'react';
import { fileNameOf } from '../../media/fileNames';
import { isLongVideo } from '../../media/stream/longVideos';
import { LinkButton } from '../components/Button';
import { Page, type FooterLink } from '../components/Page';
import { Prose } from '../components/Words';
import { Heading } from './Heading';
import { Media } from './Media';
import type { Showing } from './showing';
import { lastDayLine } from './wording';

function layoutOf({ kind, width, height }: Memory): string {
  if (kind === 'text') return 'memory letter';
  if (kind !== 'video' && kind !== 'photo') return 'memory';
  return width && height && height > width ? 'memory wide upright' : 'memory wide';
}

interface MemoryPageProps {
  showing: Showing;
  now: number;
  preview?: boolean;
  links?: FooterLink[];
}

export function MemoryPage({ showing, now, preview, links }: MemoryPageProps): ReactElement {
  const { memory, sender, path, expiresAt } = showing;
  const hasFile = memory.kind !== 'text';
  const ping = preview ? undefined : `${path}/opened`;
  return (
    <Page
      title="A memory for you"
      className={layoutOf(memory)}
      script={isLongVideo(memory) ? 'longVideo' : 'memory'}
      links={links}
      personal
    >
      {preview && <p className="preview">This is a preview. It does not count as opened.</p>}
      <Heading
        memory={memory}
        sender={sender}
        photoUrl={sender.photoKey && `${path}/sender`}
        now={now}
      />
      {hasFile && <Media memory={memory} path={path} fileName={fileNameOf(memory)} />}
      {memory.text && <Prose className="words" text={memory.text} />}
      {isWhole(memory) && (
        <>
          <LinkButton href={`${path}/keep`} ping={ping} icon="keep" outlined>
            Keep
          </LinkButton>
          <p className="caption">
            Saves a copy to this device
            {hasFile && memory.sizeBytes ? ` · ${formatBytes(memory.sizeBytes)}` : ''}
          </p>
        </>
      )}
      {hasFile && memory.text && (
        <a className="plain" href={`${path}/words`} ping={ping}>
          Save the words too
        </a>
      )}
      {expiresAt !== null && (
        <p className="caption last-day">{lastDayLine(expiresAt, sender.timeZone)}</p>
      )}
    </Page>
  );
}

/** A letter as it is saved: no link, no token, and no "years ago" that would go stale. */
export function KeptLetter({ memory, sender }: Pick<Showing, 'memory' | 'sender'>): ReactElement {
  return (
    <Page title={memory.title} className="memory letter">
      <Heading memory={memory} sender={sender} photoUrl={null} now={memory.createdAt} />
      <Prose className="words" text={memory.text ?? ''} />
    </Page>
  );
}

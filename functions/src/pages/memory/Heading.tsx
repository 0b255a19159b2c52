import type { Memory } from '@domain/records/memory';
import { cleanLine } from '@domain/text';
import type { ReactElement } from 'react';
import { SenderLine } from '../components/SenderLine';
import { Prose, Title } from '../components/Words';
import type { Sender } from '../sender';
import { madeLine } from './wording';

interface HeadingProps {
  memory: Memory;
  sender: Sender;
  photoUrl: string | null;
  now: number;
}

export function Heading({ memory, sender, photoUrl, now }: HeadingProps): ReactElement {
  const { title, note, source, milestoneLabel } = memory;
  return (
    <header>
      <SenderLine name={sender.name} photoUrl={photoUrl}>
        From <bdi>{sender.name}</bdi>
      </SenderLine>
      <Title text={title} />
      <div className="facts">
        {source && (
          <p>
            Answered by <bdi>{source.personName}</bdi>
            {cleanLine(source.prompt) !== title && (
              <>
                , when asked “<bdi>{source.prompt}</bdi>”
              </>
            )}
          </p>
        )}
        {memory.createdAt > 0 && <p>{madeLine(memory, now, sender.timeZone)}</p>}
        {milestoneLabel && (
          <p>
            Kept for <bdi className="accent">{milestoneLabel}</bdi>
          </p>
        )}
      </div>
      {note && <Prose className="note" text={note} />}
    </header>
  );
}

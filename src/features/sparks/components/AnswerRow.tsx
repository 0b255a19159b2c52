import type { ReactElement } from 'react';
import { formatDuration, kindLabels } from '@domain/format';
import { firstName } from '@domain/text';
import type { MemoryView } from '@/data/memories/memoryView';
import { MemoryRow } from '@/data/views/MemoryRow';
import { formatDay } from '@/lib/dates';
import { dotted } from '@/lib/dotted';

interface AnswerRowProps {
  answer: MemoryView;
  from: string;
  divider?: boolean;
}

export function AnswerRow({ answer, from, divider }: AnswerRowProps): ReactElement {
  const { kind, durationSec, createdAt, unseen } = answer;
  return (
    <MemoryRow
      memory={answer}
      title={`${firstName(from)} answered`}
      subtitle={dotted(
        kindLabels[kind],
        durationSec !== null && formatDuration(durationSec),
        formatDay(createdAt),
      )}
      value={unseen ? 'New' : null}
      divider={divider}
    />
  );
}

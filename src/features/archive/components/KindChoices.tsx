import { kindLabels } from '@domain/format';
import { memoryKinds, type MemoryKind } from '@domain/records/memory';
import type { ReactElement } from 'react';
import { TickRow } from '@/components/TickRow';
import { kindIcons } from '@/data/views/kindIcons';

interface KindChoicesProps {
  value: readonly MemoryKind[];
  onChange: (kinds: MemoryKind[]) => void;
}

export function KindChoices({ value, onChange }: KindChoicesProps): ReactElement[] {
  return memoryKinds.map((kind, index) => (
    <TickRow
      key={kind}
      title={kindLabels[kind]}
      icon={`${kindIcons[kind]}-outline`}
      divider={index < memoryKinds.length - 1}
      checked={value.includes(kind)}
      onChange={(on) =>
        onChange(memoryKinds.filter((each) => (each === kind ? on : value.includes(each))))
      }
    />
  ));
}

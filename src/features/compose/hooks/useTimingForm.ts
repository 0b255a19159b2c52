import type { Memory } from '@domain/records/memory';
import { timingOf, timingProblem, timingSchema, type Timing } from '@domain/timing';
import { useState } from 'react';
import { shallow } from 'zustand/shallow';
import { tomorrowMorning } from '../timing/suggestions';

/** Each option keeps its own values, so that looking at another loses nothing. */
export interface TimingFields {
  mode: Exclude<Timing['mode'], 'draft'>;
  dateAt: number;
  label: string;
  milestoneAt: number | null;
}

export interface TimingForm {
  fields: TimingFields;
  change: (fields: Partial<TimingFields>) => void;
  timing: Timing;
  /** It differs from the memory's own. */
  changed: boolean;
  errors: { label?: string; date?: string };
  /** The timing if it can be chosen right now. Otherwise null, with `errors` saying why. */
  check: () => Timing | null;
}

function fieldsFor(timing: Timing): TimingFields {
  return {
    mode: timing.mode === 'draft' ? 'now' : timing.mode,
    dateAt: ('sendAt' in timing ? timing.sendAt : null) ?? tomorrowMorning(Date.now()),
    label: timing.mode === 'milestone' ? timing.label : '',
    milestoneAt: timing.mode === 'milestone' ? timing.sendAt : null,
  };
}

function timingFrom({ mode, dateAt, label, milestoneAt }: TimingFields): Timing {
  if (mode === 'now') return { mode };
  return mode === 'date' ? { mode, sendAt: dateAt } : { mode, label, sendAt: milestoneAt };
}

export function useTimingForm(memory: Memory): TimingForm {
  const current = timingOf(memory);
  const [saved, setSaved] = useState(() => fieldsFor(current));
  // It follows another device, but not back to a draft, where Save would turn into Send.
  if (current.mode !== 'draft' && !shallow(current, timingFrom(saved)))
    setSaved(fieldsFor(current));
  const [fields = saved, setFields] = useState<TimingFields>();
  const [errors, setErrors] = useState<TimingForm['errors']>({});
  const timing = timingFrom(fields);

  return {
    fields,
    timing,
    errors,
    changed: !shallow(timing, timingFrom(saved)),
    change(changes) {
      const next = { ...fields, ...changes };
      setFields(next);
      setErrors({ date: timingProblem(timingFrom(next), Date.now()) ?? undefined });
    },
    check() {
      const { data, error } = timingSchema.safeParse(timing);
      const date = timingProblem(timing, Date.now()) ?? undefined;
      setErrors({ date, label: error?.issues[0]?.message });
      return data && !date ? data : null;
    },
  };
}

import { useCallback, useMemo, useRef, useState } from 'react';
import type { Country } from '@domain/contacts/countries';
import { replacing } from '@domain/contacts/effects';
import {
  byAddress,
  planImport,
  readEntry,
  type Candidate,
  type ImportPlan,
} from '@domain/contacts/importing';
import type { Person } from '@domain/records/person';
import { plural } from '@domain/text';
import { deviceCountry } from '@/components/phone/deviceCountry';
import { showToast } from '@/components/Toast';
import { useLeaveGuard } from '@/components/useLeaveGuard';
import { useDirectory } from '@/data/people/useDirectory';
import { useOutbox } from '@/data/session/session';
import type { RawContact } from '@/services/contacts';

export interface Importing {
  chosen: ReadonlyMap<string, Candidate>;
  plan: ImportPlan;
  savedByAddress: ReadonlyMap<string, Person>;
  countryOf: (contact: RawContact) => Country;
  /** Null takes the contact out of the selection. */
  choose: (contact: RawContact, candidate: Candidate | null) => void;
  setCountry: (contact: RawContact, country: Country) => void;
  finish: () => void;
}

function outcome({ people, duplicates }: ImportPlan): string {
  const added = people.length
    ? `Added ${plural(people.length, 'person', 'people')}.`
    : 'Nobody new.';
  return duplicates ? `${added} Skipped ${plural(duplicates, 'duplicate')}.` : added;
}

export function useImport(onDone: () => void): Importing {
  const outbox = useOutbox();
  const { people } = useDirectory();
  const [home] = useState(deviceCountry);
  const [countries, setCountries] = useState<ReadonlyMap<string, Country>>(new Map());
  const [chosen, setChosen] = useState<ReadonlyMap<string, Candidate>>(new Map());
  const savedByAddress = useMemo(() => byAddress(people), [people]);
  const plan = useMemo(() => planImport(chosen.values(), people), [chosen, people]);
  const finished = useRef(false);
  const allowLeaving = useLeaveGuard(plan.people.length > 0, {
    title: 'Leave without importing?',
    message: 'The people you ticked have not been added.',
    confirmLabel: 'Leave',
    cancelLabel: 'Keep choosing',
  });

  const choose = useCallback(({ id }: RawContact, candidate: Candidate | null) => {
    setChosen((before) => replacing(before, id, candidate?.person ? candidate : null));
  }, []);

  return {
    chosen,
    plan,
    savedByAddress,
    choose,
    countryOf: ({ id }) => countries.get(id) ?? home,
    setCountry(contact, country) {
      setCountries(replacing(countries, contact.id, country));
      if (chosen.has(contact.id)) choose(contact, readEntry(contact, country));
    },
    finish() {
      if (finished.current) return;
      finished.current = true;
      outbox.savePeople(plan.people);
      showToast(outcome(plan));
      allowLeaving();
      onDone();
    },
  };
}

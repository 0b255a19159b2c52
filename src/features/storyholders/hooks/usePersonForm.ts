import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { replacing } from '@domain/contacts/effects';
import {
  personForm,
  personFormValues,
  type PersonFormResult,
  type PersonFormValues,
} from '@domain/contacts/forms';
import type { Group, Person } from '@domain/records/person';
import { deviceCountry } from '@/components/phone/deviceCountry';
import { useLeaveGuard } from '@/components/useLeaveGuard';
import { useDirectory } from '@/data/people/useDirectory';
import { useOutbox } from '@/data/session/session';
import { useRegrouping } from './useRegrouping';

const UNSAVED_ID = '';

export type PersonControl = Control<PersonFormValues, unknown, PersonFormResult>;

interface PersonForm {
  control: PersonControl;
  focus: (field: keyof PersonFormValues) => void;
  save: () => void;
}

/** The groups that the person joins or leaves, as they will then be. */
function regrouped(
  groups: readonly Group[],
  personId: string,
  was: string[],
  willBe: string[],
): Group[] {
  return groups
    .filter(({ id }) => was.includes(id) !== willBe.includes(id))
    .map((group) => {
      const others = group.memberIds.filter((id) => id !== personId);
      return { ...group, memberIds: willBe.includes(group.id) ? [...others, personId] : others };
    });
}

export function usePersonForm(
  personId: string | undefined,
  onSaved: (id: string) => void,
): PersonForm {
  const outbox = useOutbox();
  const directory = useDirectory();
  const agreesTo = useRegrouping();
  const id = personId ?? UNSAVED_ID;
  const [opened] = useState(() => {
    const groups = directory.groups.filter(({ memberIds }) => memberIds.includes(id));
    return personFormValues(
      directory.peopleById.get(id),
      groups.map((group) => group.id),
      deviceCountry(),
    );
  });
  const { control, handleSubmit, setFocus, formState } = useForm<
    PersonFormValues,
    unknown,
    PersonFormResult
  >({
    resolver: zodResolver(personForm),
    defaultValues: opened,
  });
  const allowLeaving = useLeaveGuard(formState.isDirty);
  const saved = useRef(false);

  async function store({ person, groupIds: chosen }: PersonFormResult): Promise<void> {
    const groupsById = new Map(directory.groupsById);
    for (const group of regrouped(directory.groups, id, opened.groupIds, chosen))
      groupsById.set(group.id, group);
    const peopleById = replacing<Pick<Person, 'id' | 'name'>>(directory.peopleById, id, {
      id,
      name: person.name,
    });
    if (!(await agreesTo({ peopleById, groupsById }))) return;

    // A double tap would otherwise add them twice.
    if (saved.current) return;
    saved.current = true;
    // Someone deleted meanwhile on another device is added anew, so that nothing typed is lost.
    const [savedId = id] = outbox.savePeople([{ ...person, id: directory.peopleById.get(id)?.id }]);
    for (const group of regrouped(directory.groups, savedId, opened.groupIds, chosen))
      outbox.saveGroup(group);
    allowLeaving();
    onSaved(savedId);
  }

  return { control, focus: setFocus, save: () => void handleSubmit(store)() };
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { replacing } from '@domain/contacts/effects';
import { groupForm, type GroupFormValues } from '@domain/contacts/forms';
import type { Group } from '@domain/records/person';
import { useConfirm } from '@/components/useConfirm';
import { DISCARD_CHANGES, useLeaveGuard } from '@/components/useLeaveGuard';
import { useDirectory } from '@/data/people/useDirectory';
import { useOutbox } from '@/data/session/session';
import { useRegrouping } from './useRegrouping';

export interface GroupFormOptions {
  group: Group | undefined;
  onSaved: (groupId: string) => void;
  onCancel: () => void;
}

interface GroupForm {
  control: Control<GroupFormValues>;
  save: () => void;
  cancel: () => void;
}

export function useGroupForm({ group, onSaved, onCancel }: GroupFormOptions): GroupForm {
  const outbox = useOutbox();
  const confirm = useConfirm();
  const directory = useDirectory();
  const agreesTo = useRegrouping();
  const [opened] = useState({ name: group?.name ?? '', memberIds: group?.memberIds ?? [] });
  const { control, handleSubmit, formState } = useForm<GroupFormValues>({
    resolver: zodResolver(groupForm),
    defaultValues: opened,
  });
  const { isDirty } = formState;
  const allowLeaving = useLeaveGuard(isDirty);
  const saved = useRef(false);

  /** Applies only what was ticked or unticked here, so that a change on another device stands. */
  function merged(ticked: string[]): string[] {
    const kept = (group?.memberIds ?? []).filter(
      (id) => ticked.includes(id) || !opened.memberIds.includes(id),
    );
    return [...new Set([...kept, ...ticked.filter((id) => !opened.memberIds.includes(id))])];
  }

  async function store({ name, memberIds }: GroupFormValues): Promise<void> {
    const content = { name, memberIds: merged(memberIds) };
    const agreed =
      !group ||
      (await agreesTo({ groupsById: replacing(directory.groupsById, group.id, content) }));
    if (!agreed || saved.current) return;
    saved.current = true;
    onSaved(outbox.saveGroup({ ...content, id: group?.id }));
  }

  async function cancel(): Promise<void> {
    if (isDirty && !(await confirm(DISCARD_CHANGES))) return;
    allowLeaving();
    onCancel();
  }

  return { control, save: () => void handleSubmit(store)(), cancel: () => void cancel() };
}

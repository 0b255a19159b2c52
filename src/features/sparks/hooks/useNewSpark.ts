import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef } from 'react';
import { useController, useForm, useWatch, type Control } from 'react-hook-form';
import { z } from 'zod';
import { channelsFor } from '@domain/channels';
import { limits } from '@domain/limits';
import { resolveAudience, type Audience } from '@domain/recipients';
import { hasStopped } from '@domain/records/delivery';
import type { Person } from '@domain/records/person';
import { promptField } from '@domain/records/spark';
import { showToast } from '@/components/Toast';
import { DISCARD_CHANGES, useLeaveGuard } from '@/components/useLeaveGuard';
import { useDirectory } from '@/data/people/useDirectory';
import { useAction } from '@/data/server/useAction';
import { useCapabilities } from '@/data/server/useCapabilities';
import { useOutbox } from '@/data/session/session';
import { useLiveRecords } from '@/data/sync/liveRecords';
import { newId } from '@/lib/ids';
import type { ScreenProps } from '@/lib/routes';
import { useServices } from '@/services/services';

interface Values {
  prompt: string;
  audience: Audience;
}

interface NewSpark {
  control: Control<Values>;
  setPrompt: (prompt: string) => void;
  audience: Audience;
  setAudience: (audience: Audience) => void;
  audienceError: string | undefined;
  people: Person[];
  /** Those among `people` whom no message will reach. */
  unreachable: Person[];
  send: () => void;
  busy: boolean;
  error: string | null;
}

const NOBODY: Audience = { personIds: [], groupIds: [] };
const DISCARD = {
  ...DISCARD_CHANGES,
  title: 'Discard this request?',
  message: 'It has not been sent.',
};

function formOf(count: (audience: Audience) => number): z.ZodType<Values, Values> {
  return z.object({
    prompt: promptField,
    audience: z
      .custom<Audience>()
      .refine((audience) => count(audience) > 0, 'Choose someone to ask')
      .refine(
        (audience) => count(audience) <= limits.recipients,
        `You can ask up to ${limits.recipients} people at once`,
      ),
  });
}

export function useNewSpark({ navigation, route }: ScreenProps<'NewSpark'>): NewSpark {
  const { backend } = useServices();
  const outbox = useOutbox();
  const { groupsById, peopleById } = useDirectory();
  const { sms } = useCapabilities();
  const stops = useLiveRecords('stops').data ?? [];
  const peopleIn = (audience: Audience): Person[] =>
    resolveAudience(audience, groupsById, peopleById);

  const { control, handleSubmit, setValue, getValues } = useForm<Values>({
    resolver: zodResolver(formOf((audience) => peopleIn(audience).length)),
    defaultValues: { prompt: '', audience: route.params?.audience ?? NOBODY },
  });
  const { field, fieldState } = useController({ control, name: 'audience' });
  const allowLeaving = useLeaveGuard(useWatch({ control, name: 'prompt' }).trim() !== '', DISCARD);

  const addedPersonId = route.params?.addedPersonId;
  useEffect(() => {
    if (!addedPersonId) return;
    const { personIds, groupIds } = getValues('audience');
    setValue(
      'audience',
      { personIds: [...new Set([...personIds, addedPersonId])], groupIds },
      { shouldValidate: true },
    );
  }, [addedPersonId, getValues, setValue]);

  // Trying the same request again keeps its id, so nobody is asked twice if the first got through.
  const sparkIds = useRef(new Map<string, string>());
  const { run, busy, error } = useAction(
    async (values: Values) => {
      const key = JSON.stringify(values);
      const sparkId = sparkIds.current.get(key) ?? newId();
      sparkIds.current.set(key, sparkId);
      await outbox.syncDirectory();
      await backend.call('createSpark', { sparkId, prompt: values.prompt, ...values.audience });
      showToast('Your request is on its way');
      allowLeaving();
      if (navigation.isFocused()) navigation.replace('Spark', { sparkId });
    },
    { inline: true },
  );

  const people = peopleIn(field.value);
  return {
    control,
    setPrompt: (prompt) => setValue('prompt', prompt, { shouldValidate: true }),
    audience: field.value,
    setAudience: field.onChange,
    audienceError: fieldState.error?.message,
    people,
    unreachable: people.filter(
      (person) =>
        hasStopped(person, stops) || channelsFor(person, { sms, push: false }).length === 0,
    ),
    send: () => void handleSubmit((values) => run(values))(),
    busy,
    error,
  };
}

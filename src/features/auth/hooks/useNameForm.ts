import { displayNameField } from '@domain/records/user';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import { z } from 'zod';
import { useOutbox } from '@/data/session/session';

const nameForm = z.object({ displayName: displayNameField });

interface NameForm {
  control: Control<z.infer<typeof nameForm>>;
  save: () => void;
}

export function useNameForm(): NameForm {
  const outbox = useOutbox();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(nameForm),
    defaultValues: { displayName: '' },
  });
  const submit = handleSubmit((profile) => outbox.changeProfile(profile));
  return { control, save: () => void submit() };
}

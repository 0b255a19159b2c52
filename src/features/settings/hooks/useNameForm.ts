import { displayNameField } from '@domain/records/user';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import { z } from 'zod';
import { useLeaveGuard } from '@/components/useLeaveGuard';
import { useProfile } from '@/data/profile/useProfile';
import { useOutbox } from '@/data/session/session';
import { useAppNavigation } from '@/lib/routes';

const schema = z.object({ displayName: displayNameField });

interface NameForm {
  control: Control<z.infer<typeof schema>>;
  save: () => void;
}

export function useNameForm(): NameForm {
  const navigation = useAppNavigation();
  const outbox = useOutbox();
  const { displayName } = useProfile();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    values: { displayName },
    resetOptions: { keepDirtyValues: true },
  });
  const allowLeaving = useLeaveGuard(Boolean(formState.dirtyFields.displayName));

  const submit = handleSubmit((change) => {
    outbox.changeProfile(change);
    allowLeaving();
    navigation.goBack();
  });

  return { control, save: () => void submit() };
}

import { useConfirm } from '@/components/useConfirm';
import { useAction, useServerAction } from '@/data/server/useAction';
import { useSession } from '@/data/session/session';
import { signOutMessage } from '../wording';
import { useOnPhoneCount } from './useOnPhoneCount';

interface SignOut {
  here: () => Promise<void>;
  everywhere: () => Promise<void>;
  busy: boolean;
}

export function useSignOut(): SignOut {
  const confirm = useConfirm();
  const message = signOutMessage(useOnPhoneCount());
  const leave = useAction(useSession().signOut);
  const cutOff = useServerAction('signOutEverywhere');

  return {
    busy: cutOff.busy,
    async here() {
      if (await confirm({ title: 'Sign out?', message, confirmLabel: 'Sign out' }))
        await leave.run();
    },
    async everywhere() {
      const sure = await confirm({
        title: 'Sign out of all devices?',
        message: `Every device is signed out at once, this one too. ${message}`,
        confirmLabel: 'Sign out everywhere',
      });
      if (sure && (await cutOff.run({}))) await leave.run();
    },
  };
}

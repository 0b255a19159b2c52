import { userSchema, type User } from '@domain/records/user';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../session/session';
import { useOwnRecord } from '../sync/liveRecords';

export interface Profile extends User {
  /** False while this phone has not heard from the server, and the fields are only defaults. */
  known: boolean;
}

export function useProfile(): Profile {
  const { uid, outbox } = useSession();
  const stored = useOwnRecord('users');
  const change = useStore(outbox.store, ({ profile }) => profile);
  return useMemo(
    () => ({ ...(stored ?? userSchema.parse({ id: uid })), ...change, known: Boolean(stored) }),
    [uid, stored, change],
  );
}

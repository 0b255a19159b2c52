import type { PushLink } from '@domain/calls/pages';
import { Refusal } from '@domain/refusal';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { explain, requireConnection } from '@/data/server/errors';
import { useAction, type RunningAction } from '@/data/server/useAction';
import { useSession } from '@/data/session/session';
import { isOnline } from '@/lib/network';
import { useServices } from '@/services/services';

const ASK_AGAIN_MS = 3_000;

interface DeviceLink {
  link: PushLink | undefined;
  /** Why the link could not be read, and a way to try again where that may help. */
  failure: { message: string; onRetry?: () => void } | null;
  request: RunningAction<[]>;
  undo: RunningAction<[]>;
}

export function useDeviceLink(token: string): DeviceLink {
  const { backend, notifier } = useServices();
  const { uid } = useSession();
  const client = useQueryClient();
  const queryKey = ['pushLink', uid, token];
  const { data, error, refetch } = useQuery({
    queryKey,
    queryFn: () => backend.call('readPushLink', { token }),
    // The code is confirmed in a browser, and the record that changes is the sender's, not ours.
    refetchInterval: ({ state }) => (state.data?.waiting ? ASK_AGAIN_MS : false),
    networkMode: 'always',
    retry: false,
    gcTime: 0,
  });

  const request = useAction(async () => {
    if (!notifier) throw new Refusal('failed-precondition', 'This app cannot show notifications.');
    requireConnection(isOnline());
    await notifier.register(uid).catch(() => {
      throw new Refusal(
        'failed-precondition',
        'Notifications could not be turned on. Allow them in your phone’s settings, then try again.',
      );
    });
    client.setQueryData(queryKey, await backend.call('requestPushLink', { token }));
  });

  const undo = useAction(async () => {
    requireConnection(isOnline());
    client.setQueryData(queryKey, await backend.call('undoPushLink', { token }));
  });

  const onRetry = error instanceof Refusal ? undefined : (): void => void refetch();
  return { link: data, failure: error && { message: explain(error), onRetry }, request, undo };
}

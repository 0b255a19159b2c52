import type { CallInput, CallName } from '@domain/calls';
import { useRef, useState } from 'react';
import { showToast } from '@/components/Toast';
import { useConfirm, type Question } from '@/components/useConfirm';
import { isOnline } from '@/lib/network';
import { useServices } from '@/services/services';
import { explain, requireConnection } from './errors';

export interface RunningAction<Args extends unknown[]> {
  /** True once it has really happened. It never rejects, and a second tap meanwhile does nothing. */
  run: (...args: Args) => Promise<boolean>;
  busy: boolean;
  /** Why the last run failed, as a sentence. */
  error: string | null;
}

interface ActionOptions {
  /** The screen shows `error` itself, so no toast does. */
  inline?: boolean;
  /** Asked first. The work is done only on a yes. */
  ask?: Question;
}

export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
  { inline, ask }: ActionOptions = {},
): RunningAction<Args> {
  const confirm = useConfirm();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);

  async function run(...args: Args): Promise<boolean> {
    if (running.current || (ask && !(await confirm(ask)))) return false;
    running.current = true;
    setBusy(true);
    setError(null);
    try {
      await work(...args);
      return true;
    } catch (failure) {
      setError(explain(failure));
      if (!inline) showToast(explain(failure), 'error');
      return false;
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { run, busy, error };
}

/** A call that needs a connection, and says so when there is none. */
export function useServerAction<N extends CallName>(
  name: N,
  options?: ActionOptions,
): RunningAction<[CallInput<N>]> {
  const { backend } = useServices();
  return useAction(async (input: CallInput<N>) => {
    requireConnection(isOnline());
    await backend.call(name, input);
  }, options);
}

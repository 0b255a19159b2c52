import { limits } from '@domain/limits';
import { useEffect, useEffectEvent, useState } from 'react';

/** Gives an address that opens now. It is asked again when the last one has stopped working. */
export type GetUri = () => Promise<string>;

export interface Address {
  /** Null while it is being fetched, and after a failure. */
  uri: string | null;
  failed: boolean;
  renewed: boolean;
  /** Whether a signed address of this age is about to expire. */
  isOld: () => boolean;
  renew: () => void;
  giveUp: () => void;
}

export function useAddress(getUri: GetUri): Address {
  const [attempt, setAttempt] = useState(0);
  const [answer, setAnswer] = useState<{ uri: string | null; at: number } | null>(null);
  const ask = useEffectEvent(getUri);

  useEffect(() => {
    let current = true;
    void ask()
      .catch(() => null)
      .then((uri) => current && setAnswer({ uri, at: Date.now() }));
    return () => {
      current = false;
    };
  }, [attempt]);

  return {
    uri: answer?.uri ?? null,
    failed: answer?.uri === null,
    renewed: attempt > 0,
    isOld: () => answer !== null && Date.now() - answer.at > limits.signedUrlLifeMs * 0.9,
    renew() {
      setAnswer(null);
      setAttempt((count) => count + 1);
    },
    giveUp: () => setAnswer({ uri: null, at: Date.now() }),
  };
}

import { FirebaseError } from 'firebase/app';
import { AuthErrorCodes } from 'firebase/auth';
import { useState } from 'react';
import { useServices } from '@/services/services';
import { signIn } from '../api/signIn';

interface Problem {
  title: string;
  message: string;
}

const problems = {
  cancelled: { title: 'Sign-in was cancelled', message: 'You can sign in whenever you are ready.' },
  offline: { title: 'We couldn’t sign you in', message: 'Signing in needs a connection.' },
  failed: { title: 'We couldn’t sign you in', message: 'Nothing was lost.' },
} satisfies Record<string, Problem>;

interface SignIn {
  start: () => void;
  busy: boolean;
  problem: Problem | null;
}

function problemOf(error: unknown): Problem {
  const offline =
    error instanceof FirebaseError && error.code === AuthErrorCodes.NETWORK_REQUEST_FAILED;
  return offline ? problems.offline : problems.failed;
}

export function useSignIn(): SignIn {
  const services = useServices();
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<Problem | null>(null);

  function start(): void {
    setBusy(true);
    setProblem(null);
    signIn(services)
      .then((outcome) => outcome === 'cancelled' && setProblem(problems.cancelled))
      .catch((error: unknown) => setProblem(problemOf(error)))
      .finally(() => setBusy(false));
  }

  return { start, busy, problem };
}

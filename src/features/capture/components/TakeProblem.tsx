import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Notice } from '@/components/Notice';
import type { Capture } from '../store/captureStore';

export function TakeProblem({ capture }: { capture: Capture }): ReactElement | null {
  const problem = useStore(capture.store, (state) => state.problem);
  return problem ? <Notice tone="danger" message={problem} /> : null;
}

import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '@/services/services';

export type Hardware = 'camera' | 'microphone';

export type Purpose = 'video' | 'voice' | 'photo';

const NEEDS: Record<Purpose, readonly Hardware[]> = {
  video: ['camera', 'microphone'],
  voice: ['microphone'],
  photo: ['camera'],
};

interface AccessState {
  /** Names what is not allowed, if anything is. */
  state: 'checking' | 'granted' | Hardware;
  ask: () => void;
}

/** Asks once for what a mode needs, and looks again whenever the app comes back to the front. */
export function useAccess(purpose: Purpose): AccessState {
  const { camera, voice } = useServices();
  const [state, setState] = useState<AccessState['state']>('checking');
  const looking = useRef(false);

  const look = useCallback(
    async (mayPrompt: boolean) => {
      // The system's prompt itself sends the app to the back and brings it forward.
      if (looking.current) return;
      looking.current = true;
      try {
        for (const hardware of NEEDS[purpose]) {
          const { permission } = hardware === 'camera' ? camera : voice;
          let access = await permission.check().catch(() => 'undecided');
          if (access !== 'granted' && mayPrompt) {
            access = await permission.request().catch(() => 'denied');
          }
          if (access !== 'granted') return setState(hardware);
        }
        setState('granted');
      } finally {
        looking.current = false;
      }
    },
    [camera, voice, purpose],
  );

  useEffect(() => {
    void look(true);
    const listener = AppState.addEventListener('change', (now) => {
      if (now === 'active') void look(false);
    });
    return () => listener.remove();
  }, [look]);

  return { state, ask: useCallback(() => void look(true), [look]) };
}

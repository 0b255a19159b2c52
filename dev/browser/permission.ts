import type { Access, Permission } from '@/services/permission';
import { release } from './recorder';

export function isDenial(error: unknown): boolean {
  return error instanceof Error && error.name === 'NotAllowedError';
}

export function mediaPermission(name: 'camera' | 'microphone'): Permission {
  // A browser goes on saying "prompt" after a one-time grant or a dismissed prompt.
  let lastAnswer: Access = 'undecided';

  return {
    async check() {
      const { state } = await navigator.permissions.query({ name });
      return state === 'prompt' ? lastAnswer : state;
    },

    async request() {
      try {
        const wanted = name === 'camera' ? { video: true } : { audio: true };
        release(await navigator.mediaDevices.getUserMedia(wanted));
        lastAnswer = 'granted';
      } catch (error) {
        // A missing or busy device is no denial: using it says what is wrong.
        lastAnswer = isDenial(error) ? 'denied' : 'granted';
      }
      return lastAnswer;
    },
  };
}

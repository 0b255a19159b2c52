import type { Notifier } from '@/services/notifier';

/** Tells the server's fake notifier that this user has a device. */
export function createAppNotifier(devFunctionUrl: string): Notifier {
  return {
    async register(personId) {
      const response = await fetch(`${devFunctionUrl}/devices/${personId}`, { method: 'POST' });
      if (!response.ok) throw new Error(`Registering a device answered ${response.status}`);
    },
  };
}

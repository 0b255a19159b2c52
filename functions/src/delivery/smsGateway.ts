import type { Failure } from '@domain/records/delivery';
import { Undelivered, type SmsSender } from './senders';

export interface SmsGatewayOptions {
  url: string;
  token: string;
  /** The registered number or sender name. */
  from: string;
  /** How long the gateway may stay silent. */
  silenceMs?: number;
}

const FAILURES: Record<number, Failure> = {
  400: 'refused',
  404: 'addressNotFound',
  410: 'stopped',
  422: 'addressNotFound',
};

export function createSmsGateway(options: SmsGatewayOptions): SmsSender {
  const { url, token, from, silenceMs = 20_000 } = options;
  return {
    async send(to, body) {
      const response = await fetch(url, {
        method: 'POST',
        headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
        body: JSON.stringify({ from, to, body }),
        redirect: 'error',
        signal: AbortSignal.timeout(silenceMs),
      });
      await response.body?.cancel();
      if (!response.ok)
        throw new Undelivered(FAILURES[response.status] ?? 'unreachable', response.status);
    },
  };
}

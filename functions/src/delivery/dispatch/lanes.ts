import pLimit from 'p-limit';
import { SMTP_CONNECTIONS } from '../smtpMailer';
import type { Route } from './queue';

const LANE_WIDTH = SMTP_CONNECTIONS / 2;

export type Lanes = <T>(route: Route, send: () => Promise<T>) => Promise<T>;

/** Texts, pushes and each mail domain wait in a lane of their own, so a slow one holds up no other. */
export function createLanes(): Lanes {
  const lanes = new Map<string, ReturnType<typeof pLimit>>();
  const connections = pLimit(SMTP_CONNECTIONS);

  return ({ channel, target }, send) => {
    const isMail = channel === 'email';
    const name = isMail ? target.slice(target.lastIndexOf('@')).toLowerCase() : channel;
    const lane = lanes.get(name) ?? pLimit(LANE_WIDTH);
    lanes.set(name, lane);
    return lane(() => (isMail ? connections(send) : send()));
  };
}

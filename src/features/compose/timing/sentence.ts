import { formatLongDate } from '@domain/format';
import type { Timing } from '@domain/timing';
import { whoGetsIt } from '@/data/people/routeWords';
import type { Route } from '@/data/people/useRoutes';
import { formatTime } from '@/lib/dates';

function when(timing: Timing, online: boolean): string {
  if (!('sendAt' in timing)) return online ? 'Goes out now.' : 'Goes out once you are back online.';
  if (timing.sendAt === null) return 'Held until you send it.';
  return `Goes out on ${formatLongDate(timing.sendAt)} at ${formatTime(timing.sendAt)}.`;
}

/** What will happen, said before it does: "Held until you send it. Ada gets it by email." */
export function whatWillHappen(timing: Timing, routes: readonly Route[], online: boolean): string {
  return `${when(timing, online)} ${routes.length ? whoGetsIt(routes) : 'No one is chosen yet.'}`.trim();
}

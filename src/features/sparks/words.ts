import { channelLabels } from '@domain/channels';
import { failureReasons } from '@domain/records/delivery';
import { formatDay } from '@/lib/dates';
import { dotted } from '@/lib/dotted';
import type { InviteView, Request } from './hooks/useRequests';

/** "yesterday" or "3 Jan", to follow a verb. */
function day(at: number): string {
  return formatDay(at).replace(/^\D/, (letter) => letter.toLowerCase());
}

export function askedLine({ createdAt }: Request): string {
  return `Asked ${day(createdAt)}`;
}

/** "1 of 3 answered", or else when it was asked. */
export function progressLine(request: Request): string {
  const { invites, status } = request;
  const answered = invites.filter(({ state }) => state === 'answered').length;
  if (answered) return `${answered} of ${invites.length} answered`;
  const lapsed =
    status === 'open' && invites.length > 0 && invites.every(({ state }) => state === 'expired');
  return dotted(askedLine(request), lapsed && 'Expired');
}

/** Where one person's invite stands: "Email · Sent 3 Jan". */
export function inviteLine(invite: InviteView): string {
  const { state, channel, failure, sentAt, remindedAt, answeredAt } = invite;
  const reason = failure && failureReasons[failure];
  const when = (verb: string, at: number | null): string =>
    at === null ? verb : `${verb} ${day(at)}`;
  if (state === 'answered') return when('Answered', answeredAt);
  if (state === 'expired') return 'Expired without an answer';
  if (state === 'notDelivered') return `Not delivered: ${reason}`;
  if (reason) return `Not delivered yet: ${reason}. It will be tried again`;
  if (state === 'sending') return 'Sending';
  return dotted(
    channelLabels[channel],
    remindedAt === null ? when('Sent', sentAt) : when('Reminded', remindedAt),
  );
}

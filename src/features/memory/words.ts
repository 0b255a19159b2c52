import { channelLabels } from '@domain/channels';
import { formatBytes, formatDuration, kindLabels } from '@domain/format';
import { failureReasons, linkIsLive, type Delivery } from '@domain/records/delivery';
import type { Memory } from '@domain/records/memory';
import { formatAhead, formatDate, formatDateTime } from '@/lib/dates';
import { dotted } from '@/lib/dotted';

/** "Video · 2:14 · Sent 3 Jan". */
export function factsLine({
  kind,
  durationSec,
  sizeBytes,
  status,
  sentAt,
  createdAt,
}: Memory): string {
  const extent = durationSec
    ? formatDuration(durationSec)
    : kind === 'upload' && sizeBytes !== null && formatBytes(sizeBytes);
  const event =
    status === 'sent' ? `Sent ${formatDate(sentAt ?? createdAt)}` : `Made ${formatDate(createdAt)}`;
  return dotted(kindLabels[kind], extent, event);
}

export function isTroubled({ status, failure }: Delivery): boolean {
  return status === 'failed' || (status === 'pending' && failure !== null);
}

function progressOf(delivery: Delivery, now: number): string {
  const { status, failure, nextAttemptAt, sentAt, openedAt } = delivery;
  const reason = failureReasons[failure ?? 'refused'];
  const at = (time: number | null): string =>
    time === null ? '' : ` ${formatDateTime(time, now)}`;
  if (status === 'revoked') return 'Link revoked';
  if (status === 'failed') return `Failed: ${reason}`;
  if (status === 'pending') {
    return failure
      ? `Not sent yet: ${reason}. Trying again ${formatAhead(nextAttemptAt ?? now, now)}`
      : 'Sending';
  }
  const event = status === 'opened' ? `Opened${at(openedAt)}` : `Sent${at(sentAt)}`;
  return linkIsLive(delivery, now) ? event : `${event} · Link expired`;
}

/** "Email · Opened 3 Jan, 18:42". */
export function deliveryLine(delivery: Delivery, now: number): string {
  return `${channelLabels[delivery.channel]} · ${progressOf(delivery, now)}`;
}

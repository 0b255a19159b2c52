import type { CheckedInput } from '@domain/calls';
import { DAY, HOUR } from '@domain/limits';
import { linkTo } from '@domain/links';
import { linkIsLive, type Delivery } from '@domain/records/delivery';
import type { Memory } from '@domain/records/memory';
import { isUnsent } from '@domain/timing';
import type { Deps } from '../../lib/deps';
import { requireLiveAccount } from '../../lib/liveAccount';
import { ifOwnedBy, read, readOwned, refOf, stored } from '../../lib/records';
import { newToken } from '../../lib/tokens';
import { transact } from '../../lib/transact';
import { findByToken } from '../linkRouter';
import { pathTo } from '../paths';
import { readSender, type Sender } from '../sender';

const PREVIEW_LIFE_MS = HOUR;

/** All that a memory's page shows, to a recipient or as the owner's preview. */
export interface Showing {
  memory: Memory;
  sender: Sender;
  /** The page's own path, under which its files are served. */
  path: string;
  expiresAt: number | null;
}

export type Delivered = Showing & { delivery: Delivery };

async function readLinked(
  deps: Deps,
  { ownerId, memoryId }: { ownerId: string; memoryId: string },
): Promise<Pick<Showing, 'memory' | 'sender'> | null> {
  const [memory, sender] = await Promise.all([
    read(deps, 'memories', memoryId).then((found) => ifOwnedBy(ownerId, found)),
    readSender(deps, ownerId),
  ]);
  return sender && memory ? { memory, sender } : null;
}

export async function openDelivery(deps: Deps, token: string): Promise<Delivered | null> {
  const delivery = await findByToken(deps, 'deliveries', token);
  if (!delivery || !linkIsLive(delivery, deps.clock())) return null;
  const linked = await readLinked(deps, delivery);
  if (!linked || linked.memory.status === 'cancelled') return null;
  return {
    ...linked,
    delivery,
    path: pathTo(deps, 'memory', token),
    expiresAt: delivery.expiresAt,
  };
}

function likelyExpiry(memory: Memory, { defaultLinkDays }: Sender, now: number): number | null {
  if (!defaultLinkDays || memory.status === 'held') return null;
  return (memory.sentAt ?? memory.sendAt ?? now) + defaultLinkDays * DAY;
}

export async function openPreview(deps: Deps, token: string): Promise<Showing | null> {
  const preview = await findByToken(deps, 'previews', token);
  if (!preview || deps.clock() >= preview.expiresAt) return null;
  const linked = await readLinked(deps, preview);
  if (!linked) return null;
  const { memory, sender } = linked;
  const unsaved = isUnsent(memory.status) ? preview.unsaved : null;
  return {
    memory: { ...memory, ...unsaved, title: unsaved?.title.trim() || memory.title },
    sender,
    path: pathTo(deps, 'preview', token),
    expiresAt: likelyExpiry(memory, sender, deps.clock()),
  };
}

export async function previewMemory(
  deps: Deps,
  ownerId: string,
  { memoryId, unsaved }: CheckedInput<'previewMemory'>,
): Promise<{ url: string }> {
  const token = newToken();
  const expiresAt = deps.clock() + PREVIEW_LIFE_MS;
  await readOwned(deps, ownerId, 'memories', memoryId);
  await transact(deps, async (tx) => {
    await requireLiveAccount(deps, ownerId, tx);
    tx.set(
      refOf(deps, 'previews', memoryId),
      stored('previews', { ownerId, memoryId, token, unsaved, expiresAt }),
    );
  });
  return { url: linkTo(deps.settings.pagesUrl, 'preview', token) };
}

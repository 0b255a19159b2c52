import type { RecordOf } from '@domain/collections';
import { DAY } from '@domain/limits';
import type { Deps } from '../lib/deps';
import { liveAccount } from '../lib/liveAccount';
import { find, read } from '../lib/records';
import { commitAndSend } from './dispatch/courier';
import { atomically } from './dispatch/work';
import { undoStopWords } from './messages/noticeWords';
import { notify } from './notices';
import { changeAccount, isLive, profileOf } from './owners';
import { newStopUrl, retiredLink, stopId } from './stopLinks';

const BETWEEN_UNDO_LINKS_MS = 30 * DAY;

export interface StopState {
  ownerId: string;
  address: string;
  stopped: boolean;
  /** False for a page's token, which the owner can copy: it may stop, but must not undo. */
  undoesAtOnce: boolean;
}

async function linkOf(deps: Deps, token: string): Promise<RecordOf<'stopLinks'> | null> {
  const [[stopLink], [delivery], [invite]] = await Promise.all([
    find(deps, 'stopLinks', { token }),
    find(deps, 'deliveries', { token }),
    find(deps, 'sparkInvites', { token }),
  ]);
  const page = delivery ?? invite;
  return stopLink ?? (page ? retiredLink(page) : null);
}

/** Takes the token of a stop link, or of any memory or Spark link that was ever sent. */
export async function readStop(deps: Deps, token: string): Promise<StopState | null> {
  const link = await linkOf(deps, token);
  if (!link) return null;
  const { ownerId, address, secret } = link;
  const [account, stop] = await Promise.all([
    liveAccount(deps, ownerId),
    read(deps, 'stops', stopId(ownerId, address)),
  ]);
  return account && { ownerId, address, stopped: stop !== null, undoesAtOnce: secret };
}

/** Rarely, since the sender can ask for it too. But not only once: a message can be lost. */
function sendUndoLink(deps: Deps, { ownerId, address }: StopState): Promise<null> {
  return commitAndSend(deps, async (work) => {
    const [stop, sender] = await Promise.all([
      work.read('stops', stopId(ownerId, address)),
      profileOf(work, ownerId),
    ]);
    if (!stop || work.now < (stop.undoSentAt ?? -Infinity) + BETWEEN_UNDO_LINKS_MS) return;
    work.update('stops', stop.id, { undoSentAt: work.now });
    const url = newStopUrl(work, ownerId, address);
    await notify(work, {
      ownerId,
      key: `undoStop/${url}`,
      to: { channel: address.includes('@') ? 'email' : 'sms', address, despiteStop: true },
      ...undoStopWords(sender, url),
    });
  });
}

/** Where the token cannot undo at once, undoing sends the address a link that can. */
export async function setStopped(
  deps: Deps,
  token: string,
  stopped: boolean,
): Promise<StopState | null> {
  const state = await readStop(deps, token);
  if (!state || state.stopped === stopped) return state;
  if (!stopped && !state.undoesAtOnce) {
    await sendUndoLink(deps, state);
    return state;
  }
  const { ownerId, address } = state;
  const id = stopId(ownerId, address);
  await atomically(deps, async (work) => {
    const [live, stop] = await Promise.all([isLive(work, ownerId), work.read('stops', id)]);
    if (!stopped) return work.remove('stops', id);
    if (!live || stop) return;
    work.create('stops', id, { ownerId, address: address.toLowerCase(), stoppedAt: work.now });
    changeAccount(work, ownerId, { everStopped: true });
  });
  return { ...state, stopped };
}

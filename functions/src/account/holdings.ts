import type { CollectionName, RecordOf } from '@domain/collections';
import type { Query } from 'firebase-admin/firestore';
import type { Deps } from '../lib/deps';
import { idsBetween, matching } from '../lib/records';

interface Holding<Field> {
  /** The fields that an export holds. Naming each keeps a token or secret added later out of it. */
  exported: readonly Field[];
  /** The document's id is the uid, where others have `ownerId`. */
  keyedByUid?: true;
  /** Erasure itself depends on it, so it goes after everything else. */
  erasedLast?: true;
}

const WORKINGS = { exported: [] };
const SENDING = ['personId', 'channel', 'address', 'status', 'failure', 'attempts'] as const;

/** All that an owner has in Firestore, for export and erasure alike. Their files are under `<uid>/`. */
export const holdings: { [C in CollectionName]: Holding<keyof RecordOf<C> & string> } = {
  users: {
    keyedByUid: true,
    exported: [
      'displayName',
      'appleSub',
      'theme',
      'notifyOpened',
      'notifySparkAnswer',
      'defaultLinkDays',
      'timeZone',
      'createdAt',
    ],
  },
  people: {
    exported: ['name', 'relationship', 'email', 'phone', 'birthday', 'notes', 'createdAt'],
  },
  groups: { exported: ['name', 'memberIds', 'createdAt'] },
  memories: {
    exported: [
      'kind',
      'title',
      'note',
      'text',
      'fileName',
      'mimeType',
      'sizeBytes',
      'durationSec',
      'width',
      'height',
      'waveform',
      'status',
      'sendAt',
      'milestoneLabel',
      'personIds',
      'groupIds',
      'channels',
      'recipientIds',
      'sentAt',
      'openedAt',
      'sourceSparkResponseId',
      'source',
      'createdAt',
      'updatedAt',
    ],
  },
  deliveries: { exported: ['memoryId', ...SENDING, 'sentAt', 'openedAt', 'expiresAt'] },
  stops: { exported: ['address', 'stoppedAt'] },
  sparks: { exported: ['prompt', 'status', 'createdAt'] },
  sparkInvites: {
    exported: [
      'sparkId',
      ...SENDING,
      'sentAt',
      'remindedAt',
      'answeredAt',
      'expiresAt',
      'memoryId',
    ],
  },
  sparkResponses: { exported: ['inviteId', 'text', 'receivedAt'] },
  exportJobs: { exported: ['status', 'createdAt'] },

  exportChunks: WORKINGS,
  jobRuns: WORKINGS,
  notices: WORKINGS,
  previews: WORKINGS,
  pushRequests: WORKINGS,
  stopLinks: WORKINGS,
  uploads: WORKINGS,

  appleGrants: { ...WORKINGS, erasedLast: true },
  accounts: { ...WORKINGS, keyedByUid: true, erasedLast: true },
};

export const heldCollections = Object.keys(holdings) as CollectionName[];

export function heldBy(deps: Deps, uid: string, name: CollectionName): Query {
  return holdings[name].keyedByUid
    ? idsBetween(deps, name, uid, uid)
    : matching(deps, name, { ownerId: uid });
}

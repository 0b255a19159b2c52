import type { CollectionName, RecordOf } from '@domain/collections';
import type { Lookup } from '@domain/queries';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { doc, onSnapshot, type SnapshotMetadata } from 'firebase/firestore';
import { useEffect, useEffectEvent, useState } from 'react';
import { KEPT } from '@/lib/queryClient';
import { useServices } from '@/services/services';
import { useSession } from '../session/session';
import { owned } from './queries';
import { readRecord } from './readRecord';

const WITH_METADATA = { includeMetadataChanges: true };
const RETRY_MS = 10_000;

export interface Live<T> {
  /** As last heard from the server, in this launch or an earlier one. */
  data: T | undefined;
  failed: boolean;
  retry: () => void;
}

type Listen<T> = (
  receive: (data: T, from: SnapshotMetadata) => void,
  fail: () => void,
) => () => void;

function useLive<T>(name: string, listen: Listen<T>): Live<T> {
  const client = useQueryClient();
  const { data } = useQuery<T>({ queryKey: [KEPT, name], queryFn: skipToken });
  const [failed, setFailed] = useState(false);
  const start = useEffectEvent(listen);

  useEffect(() => {
    if (failed) {
      const timer = setTimeout(() => setFailed(false), RETRY_MS);
      return () => clearTimeout(timer);
    }
    return start(
      // Firestore's own cache starts empty, and must not replace what an earlier launch saved.
      (fresh, { fromCache }) => !fromCache && client.setQueryData<unknown>([KEPT, name], fresh),
      () => setFailed(true),
    );
  }, [client, name, failed]);

  return { data, failed, retry: () => setFailed(false) };
}

/** The owner's records in a collection that match `lookup`, kept up to date while mounted. */
export function useLiveRecords<C extends CollectionName>(
  name: C,
  lookup: Lookup = {},
): Live<RecordOf<C>[]> {
  const { db } = useServices().backend;
  const { uid } = useSession();
  return useLive<RecordOf<C>[]>(`${name}${JSON.stringify(lookup)}`, (receive, fail) =>
    onSnapshot(
      owned(db, name, uid, lookup),
      WITH_METADATA,
      ({ docs, metadata }) =>
        receive(
          docs.map((document) => readRecord(name, document)).filter((record) => record !== null),
          metadata,
        ),
      fail,
    ),
  );
}

/** Null where the server has none, and undefined until it has been heard from. */
export function useOwnRecord<C extends 'users' | 'accounts'>(
  name: C,
): RecordOf<C> | null | undefined {
  const { db } = useServices().backend;
  const { uid } = useSession();
  return useLive<RecordOf<C> | null>(name, (receive, fail) =>
    onSnapshot(
      doc(db, name, uid),
      WITH_METADATA,
      (snapshot) => receive(readRecord(name, snapshot), snapshot.metadata),
      fail,
    ),
  ).data;
}

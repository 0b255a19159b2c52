import { z } from 'zod';

/** Safe as a Firestore id, a folder name and a part of a store key. */
export const id = z.string().regex(/^[A-Za-z0-9][\w-]{0,299}$/);

/** A time: a Firestore timestamp at rest, and milliseconds since 1970 everywhere else. */
export const instant = z.union([
  z.number(),
  z
    .custom<{ toMillis(): number }>(
      (value) => typeof value === 'object' && value !== null && 'toMillis' in value,
    )
    .transform((timestamp) => Math.floor(timestamp.toMillis())),
]);

/** A field that may be missing, and then reads as null. */
export function maybe<T extends z.ZodType>(field: T): z.ZodDefault<z.ZodNullable<T>> {
  return field.nullable().default(null);
}

export const ids = z.array(z.string()).default([]);

export const owned = { id: z.string(), ownerId: z.string() };

export const dated = { createdAt: instant.default(0), updatedAt: instant.default(0) };

/** Fields as Firestore keeps them. Every time's name ends in "At"; the id is the document's name. */
export function toStored(fields: object): Record<string, unknown> {
  const entries: [string, unknown][] = Object.entries(fields);
  return Object.fromEntries(
    entries
      .filter(([name, value]) => name !== 'id' && value !== undefined)
      .map(([name, value]) => [
        name,
        name.endsWith('At') && typeof value === 'number' ? new Date(value) : value,
      ]),
  );
}

/** What a deleted memory, person or group leaves, so that other devices learn of it as a change. */
export function deletionMarker(ownerId: string, serverTime: unknown): Record<string, unknown> {
  return { ownerId, deleted: true, updatedAt: serverTime };
}

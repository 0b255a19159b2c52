import { z } from 'zod';
import { dated, ids, instant, maybe, owned } from './fields';

export const personSchema = z.object({
  ...owned,
  name: z.string(),
  relationship: maybe(z.string()),
  email: maybe(z.string()),
  phone: maybe(z.string()),
  /** "2016-02-29", or "--02-29" without a year: the same day in every time zone. */
  birthday: maybe(
    z.union([z.string(), instant.transform((at) => new Date(at).toISOString().slice(0, 10))]),
  ),
  notes: maybe(z.string()),
  pushUserId: maybe(z.string()),
  /** The address through which push was confirmed. Push applies only while the person has it. */
  pushAddress: maybe(z.string()),
  ...dated,
});

export const groupSchema = z.object({ ...owned, name: z.string(), memberIds: ids, ...dated });

export type Person = z.infer<typeof personSchema>;
export type Group = z.infer<typeof groupSchema>;

/** The parts that the owner's app writes. */
export type PersonContent = Pick<
  Person,
  'name' | 'relationship' | 'email' | 'phone' | 'birthday' | 'notes'
>;
export type GroupContent = Pick<Group, 'name' | 'memberIds'>;

export const REMOVED_PERSON = 'Removed person';

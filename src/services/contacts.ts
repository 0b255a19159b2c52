import type { Birthday } from '@domain/birthday';
import type { Access, Permission } from './permission';

/** "limited" means that the user shared only some of the address book. */
export type ContactsAccess = Access | 'limited';

/** An entry as the address book holds it: nothing in it has been cleaned or checked. */
export interface RawContact {
  id: string;
  /** Empty where it has none. */
  name: string;
  /** As typed, mobile numbers first. */
  phones: string[];
  emails: string[];
  /** The year may be a stand-in such as 1604. */
  birthday: Birthday | null;
}

export interface Contacts {
  permission: Permission<ContactsAccess>;
  list(): Promise<RawContact[]>;
  /** Under limited access, lets the user share more. Call `list` again afterwards. */
  chooseMore(): Promise<void>;
}

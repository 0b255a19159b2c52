/** The names under which localStorage holds the make-believe phone's settings. Tests set them. */
export const phoneSettings = {
  /** "granted", "limited" or "denied"; or "refuses", to be undecided and then deny when asked. */
  contactsAccess: 'phone.contactsAccess',
  /** Fills the address book up to this many entries. */
  contactsCount: 'phone.contactsCount',
  freeBytes: 'phone.freeBytes',
} as const;

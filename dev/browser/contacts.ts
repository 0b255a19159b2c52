import type { Contacts, ContactsAccess } from '@/services/contacts';
import { addressBook } from './addressBook';
import { phoneSettings } from './settings';

const SHARED_AT_A_TIME = 3;
let shared = SHARED_AT_A_TIME;

function access(): ContactsAccess {
  const setting = localStorage.getItem(phoneSettings.contactsAccess);
  const decided = ['granted', 'limited', 'denied'] as const;
  return decided.find((answer) => answer === setting) ?? 'undecided';
}

export const contacts: Contacts = {
  permission: {
    check: () => Promise.resolve(access()),
    request() {
      if (access() === 'undecided') {
        const refuses = localStorage.getItem(phoneSettings.contactsAccess) === 'refuses';
        localStorage.setItem(phoneSettings.contactsAccess, refuses ? 'denied' : 'granted');
      }
      return Promise.resolve(access());
    },
  },

  list() {
    const all = addressBook(Number(localStorage.getItem(phoneSettings.contactsCount)));
    if (access() === 'granted') return Promise.resolve(all);
    if (access() === 'limited') return Promise.resolve(all.slice(0, shared));
    return Promise.reject(new Error('No access to contacts'));
  },

  chooseMore() {
    shared += SHARED_AT_A_TIME;
    return Promise.resolve();
  },
};

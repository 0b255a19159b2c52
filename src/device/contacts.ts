import {
  Contact,
  ContactField,
  getPermissionsAsync,
  requestPermissionsAsync,
  type ContactsPermissionResponse,
} from 'expo-contacts';
import { Platform } from 'react-native';
import type { Contacts, ContactsAccess } from '@/services/contacts';
import { accessOf, answerOf } from './permission';

// Android has no birthday field, and refuses to be asked for one: it is among the labelled dates.
const FIELDS = [
  ContactField.FULL_NAME,
  ContactField.PHONES,
  ContactField.EMAILS,
  Platform.OS === 'ios' ? ContactField.BIRTHDAY : ContactField.DATES,
] as const;

function limited({ accessPrivileges }: ContactsPermissionResponse): ContactsAccess | null {
  return accessPrivileges === 'limited' ? 'limited' : null;
}

function mobileRank({ label }: { label?: string }): number {
  return /mobile|iphone/i.test(label ?? '') ? 0 : 1;
}

export const contacts: Contacts = {
  permission: {
    check: () => getPermissionsAsync().then((answer) => limited(answer) ?? accessOf(answer)),
    request: () => requestPermissionsAsync().then((answer) => limited(answer) ?? answerOf(answer)),
  },

  async list() {
    const entries = await Contact.getAllDetails(FIELDS);
    return entries.map(({ id, fullName, phones, emails, birthday, dates }) => {
      const born = birthday ?? dates?.find(({ label }) => label === 'birthday')?.date;
      return {
        id,
        name: fullName ?? '',
        phones: [...(phones ?? [])]
          .sort((a, b) => mobileRank(a) - mobileRank(b))
          .flatMap(({ number }) => number ?? []),
        emails: (emails ?? []).flatMap(({ address }) => address ?? []),
        birthday: born ? { year: born.year ?? null, month: born.month, day: born.day } : null,
      };
    });
  },

  async chooseMore() {
    await Contact.presentAccessPicker();
  },
};

import { Contact, getPermissionsAsync } from 'expo-contacts';
import { Platform } from 'react-native';
import { contacts } from './contacts';

jest.mock('expo-contacts', () => ({
  ContactField: {
    FULL_NAME: 'fullName',
    PHONES: 'phones',
    EMAILS: 'emails',
    BIRTHDAY: 'birthday',
    DATES: 'dates',
  },
  Contact: { getAllDetails: jest.fn() },
  getPermissionsAsync: jest.fn(),
}));

test('an entry has its mobile first, and its birthday from where this system keeps it', async () => {
  const ios = Platform.OS === 'ios';
  const born = { month: 12, day: 31 };
  const dates = [
    { label: 'anniversary', date: { year: 2001, month: 6, day: 2 } },
    { label: 'birthday', date: born },
  ];
  const phones = [
    { label: 'home', number: '020 7946 0958' },
    { label: 'Mobile', number: '07700 900123' },
    {},
  ];
  jest.mocked(Contact.getAllDetails).mockResolvedValue([
    { id: '1', fullName: 'Elsie', phones, emails: [], ...(ios ? { birthday: born } : { dates }) },
    { id: '2', fullName: null, phones: null, emails: [{ address: 'a@example.com' }] },
  ] as any);

  expect(await contacts.list()).toEqual([
    {
      id: '1',
      name: 'Elsie',
      phones: ['07700 900123', '020 7946 0958'],
      emails: [],
      birthday: { year: null, ...born },
    },
    { id: '2', name: '', phones: [], emails: ['a@example.com'], birthday: null },
  ]);
  expect(Contact.getAllDetails).toHaveBeenCalledWith([
    'fullName',
    'phones',
    'emails',
    ios ? 'birthday' : 'dates',
  ]);
});

test.each([
  [{ granted: true, accessPrivileges: 'all' }, 'granted'],
  [{ granted: true, accessPrivileges: 'limited' }, 'limited'],
  [{ granted: false, canAskAgain: true }, 'undecided'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('%j is %s', async (answer, access) => {
  jest.mocked(getPermissionsAsync).mockResolvedValue(answer as any);
  expect(await contacts.permission.check()).toBe(access);
});

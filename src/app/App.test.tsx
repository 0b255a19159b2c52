import '../../test/support/phoneHardware';

import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { deviceServices } from '@/device';
import { emptyPhone } from '../../test/support/phoneFiles';
import { App } from './App';
import { Tabs } from './navigation/Tabs';

const NOW = Date.UTC(2027, 0, 7, 12);
const ios = Platform.OS === 'ios';

const memory = (kind: string, title: string, fields: object) => ({
  id: kind,
  kind,
  title,
  personIds: ['ada'],
  mediaKey: kind === 'text' ? null : `nora/${kind}`,
  ...fields,
});

const mockRecords: Record<string, any[]> = {
  users: [{ id: 'nora', displayName: 'Nora Lind' }],
  people: [{ id: 'ada', name: 'Ada Lind', email: 'ada@example.com', birthday: '2016-02-29' }],
  groups: [{ id: 'family', name: 'Family', memberIds: ['ada'] }],
  memories: [
    memory('video', 'First swim', { status: 'sent', sentAt: NOW, recipientIds: ['ada'] }),
    memory('audio', 'How we met', { status: 'held', milestoneLabel: 'Wedding', waveform: [9, 80] }),
    memory('photo', 'The orchard', { status: 'scheduled', sendAt: NOW + 1e9 }),
    memory('text', 'For later', { status: 'draft', text: 'Dear Ada' }),
    memory('upload', 'The recipe', { status: 'cancelled', fileName: 'pie.pdf', sizeBytes: 0 }),
  ],
  deliveries: [{ id: 'd', memoryId: 'video', personId: 'ada', token: 't', status: 'sent' }],
  sparks: [{ id: 'spark', prompt: 'Where did you grow up?', status: 'open' }],
  sparkInvites: [{ id: 'i', sparkId: 'spark', personId: 'ada', token: 't', status: 'sent' }],
};

jest.mock('firebase/firestore', () => {
  const metadata = { fromCache: false };
  const stored = (record?: any) => ({
    metadata,
    id: record?.id,
    get: (field: string) => record[field],
    data: () => record && { ownerId: 'nora', createdAt: Date.now(), ...record },
  });
  return {
    doc: (_db: unknown, name: string) => stored(mockRecords[name]?.[0]),
    collection: (_db: unknown, name: string) => ({
      metadata,
      docs: (mockRecords[name] ?? []).map(stored),
    }),
    where() {},
    limit() {},
    query: (snapshot: unknown) => snapshot,
    onSnapshot(snapshot: unknown, _options: unknown, receive: (snapshot: unknown) => void) {
      receive(snapshot);
      return () => {};
    },
    // Writes stay in the outbox.
    runTransaction: () => new Promise(() => {}),
    getDocFromServer: () => new Promise(() => {}),
  };
});

jest.mock('firebase/auth', () => ({
  onAuthStateChanged(auth: any, tell: (user: unknown) => void) {
    auth.tell = tell;
    tell({ uid: 'nora', email: 'nora@example.com' });
  },
  signOut: async (auth: any) => auth.tell(null),
}));

const answers: Record<string, object> = {
  capabilities: { sms: true, push: true, media: true, pagesUrl: 'https://example.com' },
  readPushLink: { senderName: 'Ruth' },
};

const services: any = {
  ...deviceServices,
  backend: { auth: {}, call: async (name: string) => answers[name] },
  mediaStore: { getUrl: async (key: string) => `https://example.com/${key}` },
  notifier: null,
};

const settle = () => act(() => jest.advanceTimersByTimeAsync(700));
const see = (text: string | RegExp) => expect(screen.queryAllByText(text)).not.toHaveLength(0);

async function go(...route: unknown[]) {
  await act(async () => screen.UNSAFE_getByType(Tabs).props.navigation.navigate(...route));
  await settle();
}

async function press(label: string | RegExp, nth = -1) {
  await fireEventAsync.press(screen.getAllByLabelText(label).at(nth)!);
  await settle();
}

const errors = jest.spyOn(console, 'error');
// The sheet warns that it finds no native scroll view.
jest.spyOn(console, 'warn').mockImplementation();

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  errors.mockClear();
  emptyPhone();
  await renderAsync(<App services={services} />);
  await settle();
});

afterEach(() => {
  jest.clearAllTimers();
  expect(errors.mock.calls.map(String)).toEqual([]);
});

test('the tabs show the owner’s records, and a sheet opens', async () => {
  see('First swim');
  await press('Storyholders');
  see('Ada Lind');
  await press('Sparks');
  see(/Where did you grow up/);
  await press('Archive');
  await press(/^Dates/);
  see('Any time');
});

test('every other screen draws', async () => {
  const screens: [string, object, string | RegExp][] = [
    ...mockRecords.memories.map(({ id, title }): any => ['Memory', { memoryId: id }, title]),
    ['Reschedule', { memoryId: 'photo' }, 'On a date'],
    ['Person', { personId: 'ada' }, 'Born 29 February 2016'],
    ['PersonEdit', { personId: 'ada' }, 'Edit person'],
    ['Group', { groupId: 'family' }, 'Family'],
    ['Group', {}, 'New group'],
    ['ImportContacts', {}, 'Ruth Adler'],
    ['NewSpark', {}, 'New request'],
    ['Spark', { sparkId: 'spark' }, 'Ada Lind'],
    ['Settings', {}, 'Nora Lind'],
    ['Profile', {}, 'Profile'],
    ['Privacy', {}, 'Who can see what'],
    ['Export', {}, 'Export everything'],
    ['DeleteAccount', {}, 'Delete account'],
    ['LinkDevice', { token: 't' }, /Hear from/],
  ];
  for (const [name, params, text] of screens) {
    await go(name, params);
    see(text);
    await go('Tabs', undefined, { pop: true });
  }
});

test('a video, a photo and a voice note are taken, and the last is scheduled', async () => {
  await press('New memory');
  await press('Start recording');
  expect(screen.queryAllByLabelText('Flip camera').length).toBe(ios ? 0 : 1);
  for (const label of ['Stop recording', 'Retake', 'Discard']) await press(label);
  for (const label of ['Photo', 'Take photo', 'Retake', 'Discard']) await press(label);
  for (const label of ['Write', 'Upload', 'Voice', 'Start recording']) await press(label);
  for (const label of ['Stop recording', 'Next', /^Ada Lind/, /^On a date/]) await press(label);
  expect(screen.UNSAFE_queryAllByType(DateTimePicker).length).toBe(ios ? 1 : 0);
  await fireEventAsync.changeText(screen.getByLabelText('Title'), 'A lullaby');
  await press('Save');

  see('A lullaby');
  see(/Waiting to upload/);
  expect(await deviceServices.files.list('nora/recordings')).toEqual([
    expect.stringMatching(/\.m4a$/),
  ]);
});

test('signing out shows Sign-in, and leaves no archive on the phone', async () => {
  expect(await deviceServices.files.list('nora/cache')).toContain('memories.json');
  await go('Settings');
  await press('Sign out');
  await press('Sign out', 0);
  await settle();
  see('Sign in with Apple');
  expect(await deviceServices.files.list('nora/cache')).toEqual([]);
});

import type { RawContact } from '@/services/contacts';

type Entry = Partial<Omit<RawContact, 'id'>>;

// Every number is from a range that is set aside for fiction.
const ENTRIES: Entry[] = [
  {
    name: 'Amara Okafor',
    phones: ['+1 (202) 555-0134'],
    emails: ['amara@example.com'],
    birthday: { year: 1986, month: 6, day: 21 },
  },
  { name: 'Åsa Bergström', emails: [' Asa.Bergstrom@Example.com '] },
  { name: 'Beatrice Hall', phones: ['020 7946 0958'] },
  { name: 'Camille Roux', phones: ['06 39 98 12 34'] },
  {
    name: 'Dev Patel',
    emails: ['dev@example.com'],
    birthday: { year: null, month: 3, day: 1 },
  },
  { name: 'Dev Patel (work)', phones: ['+1 202 555 0188'], emails: ['DEV@example.com'] },
  {
    name: 'Elsie Moore',
    emails: ['elsie@example.com'],
    birthday: { year: 1604, month: 12, day: 31 },
  },
  {
    name: 'Finn Moore',
    emails: ['finn@example.com'],
    birthday: { year: 2016, month: 2, day: 29 },
  },
  { name: 'Grandpa Joe' },
  { name: 'Voicemail', phones: ['*86'] },
  { name: '田中 ゆき', emails: ['yuki@example.com'] },
  { name: 'ليلى حداد', phones: ['\u202a+1 202 555 0117\u202c'] },
  { phones: ['+1 202 555 0166'] },
  { emails: ['allotment@example.com'] },
];

const GIVEN = 'Alma Bruno Clara Dario Edith Farid Greta Hugo Ines Jun Kofi Lena Milo'.split(' ');
const FAMILY = 'Abbott Brandt Costa Diaz Eriksen Fofana Gray Haas Ito Jensen Kaya'.split(' ');

function filler(index: number): Entry {
  const name = [GIVEN[index % GIVEN.length], FAMILY[index % FAMILY.length]].join(' ');
  return { name, emails: [`${name.toLowerCase().replace(' ', '.')}.${index}@example.com`] };
}

/** The awkward entries first, then ordinary ones up to `count`. */
export function addressBook(count = 0): RawContact[] {
  return Array.from({ length: Math.max(count, ENTRIES.length) }, (_, index) => ({
    id: `contact-${index}`,
    name: '',
    phones: [],
    emails: [],
    birthday: null,
    ...(ENTRIES[index] ?? filler(index)),
  }));
}

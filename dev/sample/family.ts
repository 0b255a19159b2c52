import type { Delivery } from '@domain/records/delivery';
import type { Group, Person } from '@domain/records/person';
import dayjs from 'dayjs';

import { newToken } from '../../functions/src/lib/tokens';
import type { Seeding } from './seeding';
import type { Who } from './stories';

export interface Family {
  people: Record<Who, Person>;
  groups: Record<'family' | 'children', Group>;
  dates: Record<'ruthsBirthday' | 'inFiveMonths' | 'jonasAt18', number>;
}

export function addFamily({ add, now, evening }: Seeding): Family {
  const createdAt = evening(480);
  const morning = dayjs(now).startOf('day').hour(9);
  const ruthsBirthday = morning.add(38, 'day');
  const jonasAt18 = morning.add(7, 'year').month(4).date(9);

  const people = {
    ada: add('people', {
      createdAt,
      name: 'Ada Lind',
      relationship: 'Daughter',
      email: 'ada@example.com',
      birthday: `${morning.year() - 20}-09-21`,
    }),
    jonas: add('people', {
      createdAt,
      name: 'Jonas Lind',
      relationship: 'Son',
      email: 'erik@example.com',
      birthday: jonasAt18.subtract(18, 'year').format('YYYY-MM-DD'),
      notes: 'This is his dad’s address, until he has his own.',
    }),
    ruth: add('people', {
      createdAt,
      name: 'Ruth Lind',
      relationship: 'Mother',
      phone: '+12025550143',
      birthday: ruthsBirthday.subtract(80, 'year').format('YYYY-MM-DD'),
      notes: 'Reads every text twice. Never opens email.',
    }),
    mateo: add('people', {
      createdAt,
      name: 'Mateo Ortiz',
      relationship: 'Oldest friend',
      email: 'mateo@example.com',
      phone: '+12025550178',
      birthday: '--11-02',
    }),
  };
  const children = [people.ada.id, people.jonas.id];
  return {
    people,
    groups: {
      family: add('groups', {
        createdAt,
        name: 'Family',
        memberIds: [...children, people.ruth.id],
      }),
      children: add('groups', { createdAt, name: 'The children', memberIds: children }),
    },
    dates: {
      ruthsBirthday: ruthsBirthday.valueOf(),
      inFiveMonths: morning.add(5, 'month').add(3, 'day').valueOf(),
      jonasAt18: jonasAt18.valueOf(),
    },
  };
}

type Sent = Pick<Delivery, 'personId' | 'channel' | 'address' | 'token' | 'attempts' | 'sentAt'>;

/** What a delivery or an invite holds once its message has gone. */
export function sentTo({ id: personId, email, phone }: Person, sentAt: number): Sent {
  const channel = email ? 'email' : 'sms';
  return { personId, channel, address: email ?? phone, token: newToken(), attempts: 1, sentAt };
}

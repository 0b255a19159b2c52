import type { ReactElement } from 'react';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { TopBar } from '@/components/TopBar';
import type { ScreenProps } from '@/lib/routes';
import { Facts, type Fact } from '../components/Facts';
import { Intro } from '../components/Intro';

const STORED: Fact[] = [
  {
    icon: 'albums-outline',
    title: 'Your memories and Sparks',
    text: 'Their files and words, whom they are for, and when each link was sent and first opened.',
  },
  {
    icon: 'people-outline',
    title: 'Your people',
    text: 'What you enter about them. From your address book, only the contacts you choose. An address that was written to stays until you delete your account, so that its holder can stop messages.',
  },
  {
    icon: 'person-outline',
    title: 'Your profile',
    text: 'Your name, photo, settings and time zone, and the sign-in and email address that Apple gives us.',
  },
];

const SEEN_BY: Fact[] = [
  {
    icon: 'link-outline',
    title: 'Whoever has a link',
    text: 'A link opens one memory, with your name and photo. It can be passed on. You can revoke it, but not a copy that someone has kept.',
  },
  {
    icon: 'mail-outline',
    title: 'Mail and phone companies',
    text: 'They carry each message, with its link, as they do any other.',
  },
  {
    icon: 'server-outline',
    title: 'Tillthen’s servers',
    text: 'They read a memory in order to deliver it, so it is not end-to-end encrypted, and those who run them could reach it.',
  },
];

const LEFT_OUT: Fact[] = [
  {
    icon: 'location-outline',
    title: 'Where you were',
    text: 'The place is taken out of photos and phone videos before anyone gets them.',
  },
];

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>): ReactElement {
  return (
    <Screen header={<TopBar title="Who can see what" onBack={() => navigation.goBack()} />}>
      <Intro
        title="For the people"
        accent="you choose"
        message="There is no feed, no advertising and no tracking."
      />
      <Facts label="What is stored" facts={STORED} />
      <Facts label="Who can see it" facts={SEEN_BY} />
      <Facts label="What is never sent" facts={LEFT_OUT} />

      <SectionLabel>Yours to take or erase</SectionLabel>
      <Row
        icon="download-outline"
        title="Export everything"
        onPress={() => navigation.navigate('Export')}
      />
      <Row
        icon="trash-outline"
        title="Delete account"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Screen>
  );
}

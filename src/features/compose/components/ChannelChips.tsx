import { channelLabels, type Channel } from '@domain/channels';
import { SELF_ID } from '@domain/recipients';
import { firstName } from '@domain/text';
import { useState, type ReactElement } from 'react';
import { Chip } from '@/components/Chip';
import type { IconName } from '@/components/Icon';
import { MenuSheet, type MenuItem } from '@/components/MenuSheet';
import { byChannel, shownAddress } from '@/data/people/routeWords';
import type { Route } from '@/data/people/useRoutes';
import { useAppNavigation } from '@/lib/routes';
import { ChipRow } from './ChipRow';

const FIRST_FEW = 6;

const icons: Record<Channel, IconName> = {
  email: 'mail-outline',
  sms: 'chatbubble-outline',
  push: 'notifications-outline',
};

interface ChannelChipsProps {
  routes: readonly Route[];
  onChoose: (personId: string, channel: Channel) => void;
}

export function ChannelChips({ routes, onChoose }: ChannelChipsProps): ReactElement {
  const navigation = useAppNavigation();
  const [all, setAll] = useState(false);
  const [menu, setMenu] = useState<{ route: Route; open: boolean }>();
  const shown = all ? routes : routes.slice(0, FIRST_FEW);

  function itemsFor({ person, channel, choices }: Route): MenuItem[] {
    const items = choices.map((choice) => ({
      label: channelLabels[choice],
      subtitle: shownAddress(person, choice),
      icon: icons[choice],
      selected: choice === channel,
      onPress: () => onChoose(person.id, choice),
    }));
    if (person.id === SELF_ID) return items;
    return [
      ...items,
      {
        label: 'Edit their details',
        icon: 'create-outline',
        onPress: () => navigation.navigate('PersonEdit', { personId: person.id }),
      },
    ];
  }

  return (
    <ChipRow>
      {shown.map((route) => (
        <Chip
          key={route.person.id}
          dropdown
          icon={route.channel ? icons[route.channel] : 'alert-circle-outline'}
          label={`${firstName(route.person.name)}, ${route.channel ? byChannel[route.channel] : 'out of reach'}`}
          onPress={() => setMenu({ route, open: true })}
        />
      ))}
      {shown.length < routes.length && (
        <Chip label={`${routes.length - shown.length} more`} onPress={() => setAll(true)} />
      )}
      {menu && (
        <MenuSheet
          visible={menu.open}
          onClose={() => setMenu({ ...menu, open: false })}
          title={menu.route.person.name}
          items={itemsFor(menu.route)}
        />
      )}
    </ChipRow>
  );
}

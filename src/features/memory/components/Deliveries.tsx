import type { Delivery } from '@domain/records/delivery';
import { REMOVED_PERSON } from '@domain/records/person';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { MenuSheet } from '@/components/MenuSheet';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { SectionLabel } from '@/components/SectionLabel';
import { Skeleton } from '@/components/Skeleton';
import { byName } from '@/data/people/directory';
import { useDirectory } from '@/data/people/useDirectory';
import type { Live } from '@/data/sync/liveRecords';
import { useOnline } from '@/lib/network';
import { useNow } from '@/lib/useNow';
import { useDeliveryMenu } from '../hooks/useDeliveryMenu';
import { deliveryLine, isTroubled } from '../words';
import { PersonFace } from './PersonFace';
import { ResendSheet } from './ResendSheet';

interface Opened {
  delivery: Delivery;
  sheet: 'menu' | 'resend' | null;
  /** Tells one opening from the next, so that each starts from the person's present address. */
  turn: number;
}

export function Deliveries({ deliveries }: { deliveries: Live<Delivery[]> }): ReactElement {
  const { data, failed, retry } = deliveries;
  const { peopleById } = useDirectory();
  const online = useOnline();
  const now = useNow();
  const menuFor = useDeliveryMenu(now);
  const [opened, setOpened] = useState<Opened>();
  const person = opened && peopleById.get(opened.delivery.personId);

  const nameOf = ({ personId }: Delivery): string =>
    peopleById.get(personId)?.name ?? REMOVED_PERSON;
  const open = (delivery: Delivery, sheet: Opened['sheet']): void =>
    setOpened({ delivery, sheet, turn: (opened?.turn ?? 0) + 1 });
  const show = (sheet: Opened['sheet']): void =>
    setOpened((before) => before && { ...before, sheet });

  function row(delivery: Delivery): ReactElement {
    const name = nameOf(delivery);
    const recipient = peopleById.get(delivery.personId);
    const troubled = isTroubled(delivery);
    const fixable =
      troubled && recipient && delivery.failure !== 'stopped' && delivery.failure !== 'dailyLimit';
    return (
      <Row
        key={delivery.id}
        leading={<PersonFace person={recipient} />}
        title={name}
        subtitle={deliveryLine(delivery, now)}
        subtitleTone={troubled ? 'danger' : 'quiet'}
        trailing={
          <>
            {fixable && (
              <Button
                variant="outline"
                size="small"
                label="Fix"
                spokenLabel={`Fix the delivery to ${name}`}
                onPress={() => open(delivery, 'resend')}
              />
            )}
            {menuFor(delivery, recipient, () => undefined).length > 0 && (
              <IconButton
                icon="ellipsis-horizontal"
                tone="quiet"
                label={`Options for ${name}`}
                onPress={() => open(delivery, 'menu')}
              />
            )}
          </>
        }
      />
    );
  }

  return (
    <>
      <SectionLabel>Deliveries</SectionLabel>
      {data && byName(data.map((delivery) => ({ ...delivery, name: nameOf(delivery) }))).map(row)}
      {!data && !online && (
        <Notice
          icon="cloud-offline-outline"
          message="Deliveries will show once you are back online."
        />
      )}
      {!data && online && failed && (
        <Notice
          tone="danger"
          message="The deliveries could not be loaded."
          action={{ label: 'Try again', onPress: retry }}
        />
      )}
      {!data && online && !failed && <Skeleton count={2} label="Loading deliveries" />}
      {opened && (
        <MenuSheet
          visible={opened.sheet === 'menu'}
          onClose={() => show(null)}
          title={nameOf(opened.delivery)}
          items={menuFor(opened.delivery, person, () => show('resend'))}
        />
      )}
      {opened && person && (
        <ResendSheet
          key={opened.turn}
          visible={opened.sheet === 'resend'}
          onClose={() => show(null)}
          delivery={opened.delivery}
          person={person}
        />
      )}
    </>
  );
}

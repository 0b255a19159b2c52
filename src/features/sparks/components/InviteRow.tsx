import { useState, type ReactElement } from 'react';
import { stopAddresses } from '@domain/records/delivery';
import { firstName } from '@domain/text';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { MenuSheet } from '@/components/MenuSheet';
import { Row } from '@/components/Row';
import { showToast } from '@/components/Toast';
import { useAction } from '@/data/server/useAction';
import { useOutbox } from '@/data/session/session';
import { spoken } from '@/lib/announce';
import { useAppNavigation } from '@/lib/routes';
import { useServices } from '@/services/services';
import type { InviteView } from '../hooks/useRequests';
import { inviteLine } from '../words';

function nextStepOf(
  { person, state, address }: InviteView,
  failing: boolean,
): 'Remind' | 'Ask again' | 'Fix' | null {
  if (!person || state === 'answered') return null;
  const corrected = address !== null && !stopAddresses(person).includes(address.toLowerCase());
  if (corrected || state === 'expired') return 'Ask again';
  if (failing) return 'Fix';
  return state === 'sent' ? 'Remind' : null;
}

export function InviteRow({ invite, open }: { invite: InviteView; open: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const outbox = useOutbox();
  const { backend } = useServices();
  const [fixing, setFixing] = useState(false);
  const { id: inviteId, personId, person, name, state, failure } = invite;
  const failing = failure !== null && state !== 'answered' && state !== 'expired';
  const nextStep = open && nextStepOf(invite, failing);

  const { run, busy } = useAction(async () => {
    // An address that was just corrected has to reach the server before the message leaves.
    await outbox.syncDirectory();
    await backend.call('resendInvite', { inviteId });
    showToast(
      `${nextStep === 'Remind' ? 'A reminder' : 'Your request'} is on its way to ${firstName(name)}`,
    );
  });
  const resend = (): void => void run();

  return (
    <>
      <Row
        title={name}
        subtitle={inviteLine(invite)}
        subtitleTone={failing ? 'danger' : 'quiet'}
        leading={<Avatar name={person?.name ?? ''} size={44} />}
        onPress={person && (() => navigation.navigate('Person', { personId }))}
        trailing={
          nextStep && (
            <Button
              label={nextStep}
              spokenLabel={spoken(nextStep, name)}
              variant="outline"
              size="small"
              busy={busy}
              onPress={nextStep === 'Fix' ? () => setFixing(true) : resend}
            />
          )
        }
      />
      {failing && (
        <MenuSheet
          title={`It did not reach ${firstName(name)}`}
          visible={fixing}
          onClose={() => setFixing(false)}
          items={[
            {
              icon: 'create-outline',
              label: 'Check their address',
              subtitle: invite.address && `It went to ${invite.address}`,
              onPress: () => navigation.navigate('PersonEdit', { personId }),
            },
            {
              icon: 'paper-plane-outline',
              label: 'Ask again',
              subtitle: person && `To ${person.email ?? person.phone}`,
              onPress: resend,
            },
          ]}
        />
      )}
    </>
  );
}

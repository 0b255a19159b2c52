import { channelSchema, channelsFor, type Channel } from '@domain/channels';
import type { Country } from '@domain/contacts/countries';
import { readEmail } from '@domain/contacts/email';
import { readPhone } from '@domain/contacts/phone';
import { SELF_ID } from '@domain/recipients';
import type { Delivery } from '@domain/records/delivery';
import type { Person } from '@domain/records/person';
import { Refusal } from '@domain/refusal';
import { useState } from 'react';
import { deviceCountry } from '@/components/phone/deviceCountry';
import { shownAddress } from '@/data/people/routeWords';
import { requireConnection } from '@/data/server/errors';
import { useAction, type RunningAction } from '@/data/server/useAction';
import { useCapabilities } from '@/data/server/useCapabilities';
import { useOutbox } from '@/data/session/session';
import { isOnline } from '@/lib/network';
import { useServices } from '@/services/services';

interface ResendFields {
  channel: Channel;
  email: string;
  phone: string;
  country: Country;
}

export interface Resend {
  channels: Channel[];
  fields: ResendFields;
  change: (fields: Partial<ResendFields>) => void;
  send: RunningAction<[]>;
}

/** Corrects a person's address or channel, and sends their delivery again. */
export function useResend(delivery: Delivery, person: Person): Resend {
  const { backend } = useServices();
  const outbox = useOutbox();
  const senders = useCapabilities();
  const open = channelsFor(person, senders);
  const typeable: Channel[] =
    person.id === SELF_ID ? [] : senders.sms ? ['email', 'sms'] : ['email'];
  const channels = channelSchema.options.filter(
    (channel) => open.includes(channel) || typeable.includes(channel),
  );
  const [fields, setFields] = useState<ResendFields>(() => ({
    channel: channels.includes(delivery.channel) ? delivery.channel : 'email',
    email: person.email ?? '',
    phone: shownAddress(person, 'sms') ?? '',
    country: deviceCountry(),
  }));

  function saveAddress(): void {
    if (!typeable.includes(fields.channel)) return;
    const field = fields.channel === 'sms' ? 'phone' : 'email';
    const { value, problem } =
      field === 'phone' ? readPhone(fields.phone, fields.country) : readEmail(fields.email);
    if (problem) throw new Refusal('invalid-argument', problem);
    if (value !== person[field]) outbox.savePeople([{ ...person, [field]: value }]);
  }

  const send = useAction(
    async () => {
      requireConnection(isOnline());
      saveAddress();
      await outbox.syncDirectory();
      await backend.call('resendDelivery', { deliveryId: delivery.id, channel: fields.channel });
    },
    { inline: true },
  );

  return {
    channels,
    fields,
    change: (changes) => setFields((before) => ({ ...before, ...changes })),
    send,
  };
}

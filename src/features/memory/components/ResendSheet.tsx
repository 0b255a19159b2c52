import { channelLabels } from '@domain/channels';
import { SELF_ID } from '@domain/recipients';
import type { Delivery } from '@domain/records/delivery';
import type { Person } from '@domain/records/person';
import { firstName } from '@domain/text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { FieldError } from '@/components/FieldError';
import { PhoneField } from '@/components/phone/PhoneField';
import { Segmented } from '@/components/Segmented';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { spacing } from '@/lib/tokens';
import { useResend } from '../hooks/useResend';

interface ResendSheetProps {
  delivery: Delivery;
  person: Person;
  visible: boolean;
  onClose: () => void;
}

export function ResendSheet({
  delivery,
  person,
  visible,
  onClose,
}: ResendSheetProps): ReactElement {
  const { channels, fields, change, send } = useResend(delivery, person);
  const self = person.id === SELF_ID;
  const typed = !self && fields.channel !== 'push';
  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={`Send again to ${self ? 'yourself' : firstName(person.name)}`}
      footer={
        <Button
          label="Send again"
          busy={send.busy}
          onPress={() => void send.run().then((sent) => sent && onClose())}
        />
      }
    >
      <View style={styles.form}>
        {channels.length > 1 && (
          <Segmented
            label="Send by"
            options={channels.map((value) => ({ value, label: channelLabels[value] }))}
            value={fields.channel}
            onChange={(channel) => change({ channel })}
          />
        )}
        {fields.channel === 'email' && (
          <TextField
            label="Email"
            value={fields.email}
            onChangeText={(email) => change({ email })}
            readOnly={self}
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
        {fields.channel === 'sms' && (
          <PhoneField
            label="Phone"
            value={fields.phone}
            onChangeText={(phone) => change({ phone })}
            country={fields.country}
            onChangeCountry={(country) => change({ country })}
          />
        )}
        <FieldError message={send.error} />
        <Text variant="caption" tone="quiet">
          {`The earlier link stops working.${typed ? ' A new address is saved to their profile too.' : ''}`}
        </Text>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ form: { gap: spacing.md } });

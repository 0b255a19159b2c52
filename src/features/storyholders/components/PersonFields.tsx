import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { formatBirthday, readBirthdayText } from '@domain/contacts/birthdayText';
import { readEmail } from '@domain/contacts/email';
import type { PersonFormValues } from '@domain/contacts/forms';
import { limits } from '@domain/limits';
import { FormField } from '@/components/FormField';
import { PhoneField } from '@/components/phone/PhoneField';
import { useDirectory } from '@/data/people/useDirectory';
import { useCapabilities } from '@/data/server/useCapabilities';
import type { PersonControl } from '../hooks/usePersonForm';

interface PersonFieldsProps {
  control: PersonControl;
  focus: (field: keyof PersonFormValues) => void;
  personId?: string;
}

export function PersonFields({ control, focus, personId }: PersonFieldsProps): ReactElement {
  const { people } = useDirectory();
  const { sms } = useCapabilities();
  const [typedEmail, typedBirthday] = useWatch({ control, name: ['email', 'birthday'] });
  // Either address will do, and the country decides what a number means: each rechecks the other.
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'phone', rules: { deps: 'email' } });
  const { field: country } = useController({ control, name: 'country', rules: { deps: 'phone' } });

  const email = readEmail(typedEmail).value;
  const sharer = email && people.find((other) => other.email === email && other.id !== personId);
  const birthday = readBirthdayText(typedBirthday).value;
  const readAs = birthday && formatBirthday(birthday);

  return (
    <>
      <FormField
        control={control}
        name="name"
        label="Name"
        limit={limits.name}
        autoFocus={!personId}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => focus('relationship')}
      />
      <FormField
        control={control}
        name="relationship"
        label="Relationship"
        placeholder="Daughter, oldest friend…"
        limit={limits.relationship}
        enterKeyHint="next"
        onSubmitEditing={() => focus('email')}
      />
      <FormField
        control={control}
        name="email"
        label="Email"
        hint={
          sharer
            ? `${sharer.name} has this address too. Each message says whom it is for.`
            : 'One way to reach them is enough. A small child can have a grown-up’s.'
        }
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => focus('phone')}
      />
      <PhoneField
        ref={ref}
        label="Phone"
        value={value}
        onChangeText={onChange}
        error={fieldState.error?.message}
        hint={sms ? null : 'Texts cannot be sent yet, so a number alone will not reach them.'}
        country={country.value}
        onChangeCountry={country.onChange}
        enterKeyHint="next"
        onSubmitEditing={() => focus('birthday')}
      />
      <FormField
        control={control}
        name="birthday"
        label="Birthday"
        placeholder="9 May 2016"
        hint={readAs && readAs !== typedBirthday ? readAs : 'The year is optional.'}
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => focus('notes')}
      />
      <FormField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Only you see these"
        limit={limits.personNotes}
        multiline
      />
    </>
  );
}

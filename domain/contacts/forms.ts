import { z } from 'zod';
import { readBirthday } from '../birthday';
import { limits } from '../limits';
import type { PersonContent } from '../records/person';
import { plural, typedLine, typedText } from '../text';
import { birthdayField, formatBirthday } from './birthdayText';
import { isCountry, type Country } from './countries';
import { emailField } from './email';
import { formatPhone, readPhone } from './phone';
import { isFilled } from './reading';

export const GROUP_IS_FULL = `A group can have up to ${plural(limits.recipients, 'person', 'people')}`;

export const personForm = z
  .object({
    name: typedLine('A name', limits.name).refine(isFilled, 'Enter their name'),
    relationship: typedLine('A relationship', limits.relationship),
    email: emailField,
    phone: z.string(),
    /** Where a national phone number is taken to be. */
    country: z.custom<Country>(isCountry),
    birthday: birthdayField,
    notes: typedText('Notes', limits.personNotes),
    groupIds: z.array(z.string()),
  })
  .superRefine(({ email, phone, country }, context) => {
    if (isFilled(phone)) {
      const { problem } = readPhone(phone, country);
      if (problem) context.addIssue({ code: 'custom', path: ['phone'], message: problem });
    } else if (!email) {
      const message = 'Enter an email address or a phone number';
      context.addIssue({ code: 'custom', path: ['email'], message });
    }
  })
  .transform(({ name, relationship, email, phone, country, birthday, notes, groupIds }) => {
    const person: PersonContent = {
      name,
      relationship: relationship || null,
      email,
      phone: readPhone(phone, country).value,
      birthday,
      notes: notes || null,
    };
    return { person, groupIds };
  });

export type PersonFormValues = z.input<typeof personForm>;
export type PersonFormResult = z.output<typeof personForm>;

/** A person as the form shows them. Saving it unchanged gives the same person. */
export function personFormValues(
  person: PersonContent | undefined,
  groupIds: string[],
  country: Country,
): PersonFormValues {
  const birthday = readBirthday(person?.birthday ?? null);
  return {
    name: person?.name ?? '',
    relationship: person?.relationship ?? '',
    email: person?.email ?? '',
    phone: person?.phone ? formatPhone(person.phone) : '',
    country,
    birthday: birthday ? formatBirthday(birthday) : '',
    notes: person?.notes ?? '',
    groupIds,
  };
}

export const groupForm = z.object({
  name: typedLine('A name', limits.name).refine(isFilled, 'Name the group'),
  memberIds: z.array(z.string()).max(limits.recipients, GROUP_IS_FULL),
});

export type GroupFormValues = z.infer<typeof groupForm>;

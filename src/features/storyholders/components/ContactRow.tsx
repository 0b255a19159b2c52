import { memo, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { callingCode, countryName, type Country } from '@domain/contacts/countries';
import { readEntry } from '@domain/contacts/importing';
import { Avatar } from '@/components/Avatar';
import { Chip } from '@/components/Chip';
import { IconDisc } from '@/components/IconDisc';
import { Row } from '@/components/Row';
import { TickRow } from '@/components/TickRow';
import { dotted } from '@/lib/dotted';
import { makeStyles } from '@/lib/theme';
import { spacing } from '@/lib/tokens';
import type { RawContact } from '@/services/contacts';
import type { ListedContact } from '../hooks/useAddressBook';
import type { Importing } from '../hooks/useImport';
import { addressLine } from '../words';

const AVATAR = 40;

interface ContactRowProps extends Pick<Importing, 'savedByAddress' | 'choose'> {
  listed: ListedContact;
  country: Country;
  checked: boolean;
  onAskCountry: (contact: RawContact) => void;
}

export const ContactRow = memo(function ContactRow({
  listed: { contact, name },
  country,
  checked,
  savedByAddress,
  choose,
  onAskCountry,
}: ContactRowProps): ReactElement {
  const styles = useStyles();
  const candidate = useMemo(() => readEntry(contact, country), [contact, country]);
  const { person, problem, addresses, assumesCountry } = candidate;
  const saved = addresses.map((address) => savedByAddress.get(address)).find(Boolean);
  const assumed = `${countryName(country)} ${callingCode(country)}`;

  return (
    <View style={styles.row}>
      {person ? (
        <TickRow
          title={name}
          subtitle={saved ? `Already saved as ${saved.name}` : dotted(addressLine(person), problem)}
          leading={<Avatar name={contact.name} size={AVATAR} />}
          divider={false}
          checked={checked}
          onChange={(wanted) => choose(contact, wanted ? candidate : null)}
        />
      ) : (
        <Row
          title={name}
          subtitle={dotted('Cannot be imported', problem)}
          leading={<IconDisc icon="person-outline" size={AVATAR} />}
          divider={false}
        />
      )}
      {assumesCountry && (checked || !person) && (
        <View style={styles.country}>
          <Chip
            dropdown
            label={assumed}
            spokenLabel={`${assumed}, change country for ${name}`}
            onPress={() => onAskCountry(contact)}
          />
        </View>
      )}
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  row: { borderBottomWidth: 1, borderBottomColor: colors.hairline },
  country: {
    flexDirection: 'row',
    marginTop: -spacing.sm,
    paddingBottom: spacing.sm,
    paddingLeft: AVATAR + 14,
  },
}));

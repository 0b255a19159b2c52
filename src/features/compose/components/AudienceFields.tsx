import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/Notice';
import type { Route } from '@/data/people/useRoutes';
import { RecipientPicker } from '@/data/views/RecipientPicker';
import { useAppNavigation } from '@/lib/routes';
import { spacing } from '@/lib/tokens';
import type { ContentForm } from '../hooks/useContentForm';
import { ChannelChips } from './ChannelChips';

const MOST_OBSTACLES = 3;

interface AudienceFieldsProps {
  form: ContentForm;
  routes: readonly Route[];
  /** Someone just added from here, who is then chosen. */
  addedPersonId?: string;
}

export function AudienceFields({
  form: { control, getValues, setValue },
  routes,
  addedPersonId,
}: AudienceFieldsProps): ReactElement {
  const navigation = useAppNavigation();
  const [personIds, groupIds] = useWatch({ control, name: ['personIds', 'groupIds'] });
  const obstacles = routes.flatMap(({ obstacle }) => obstacle ?? []).slice(0, MOST_OBSTACLES);

  useEffect(() => {
    if (addedPersonId)
      setValue('personIds', [...new Set([...getValues('personIds'), addedPersonId])]);
  }, [addedPersonId, getValues, setValue]);

  return (
    <View style={styles.fields}>
      <RecipientPicker
        withSelf
        value={{ personIds, groupIds }}
        onChange={(audience) => {
          setValue('personIds', audience.personIds);
          setValue('groupIds', audience.groupIds);
        }}
        onAddPerson={() => navigation.navigate('PersonEdit', { addTo: 'Compose' })}
      />
      <ChannelChips
        routes={routes}
        onChoose={(personId, channel) =>
          setValue('channels', { ...getValues('channels'), [personId]: channel })
        }
      />
      {obstacles.length > 0 && <Notice tone="danger" message={obstacles.join('\n')} />}
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.xs } });

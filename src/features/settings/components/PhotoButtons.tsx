import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { spacing } from '@/lib/tokens';
import type { MediaStore } from '@/services/mediaStore';
import { useProfilePhoto } from '../hooks/useProfilePhoto';

export function PhotoButtons({ store }: { store: MediaStore }): ReactElement {
  const { hasPhoto, choose, remove } = useProfilePhoto(store);
  return (
    <View style={styles.buttons}>
      <Button
        label={hasPhoto ? 'Change photo' : 'Add a photo'}
        icon="camera-outline"
        variant="outline"
        size="small"
        busy={choose.busy}
        disabled={remove.busy}
        onPress={() => void choose.run()}
      />
      {hasPhoto && (
        <Button
          label="Remove"
          spokenLabel="Remove photo"
          variant="outline"
          size="small"
          busy={remove.busy}
          disabled={choose.busy}
          onPress={() => void remove.run()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
    maxWidth: '100%',
  },
});

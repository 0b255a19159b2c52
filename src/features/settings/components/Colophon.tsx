import { formatBytes } from '@domain/format';
import { limits } from '@domain/limits';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { useOwnRecord } from '@/data/sync/liveRecords';
import { spacing } from '@/lib/tokens';

/** The storage in use and the app's version. */
export function Colophon(): ReactElement {
  const account = useOwnRecord('accounts');
  return (
    <View style={styles.colophon}>
      {account !== undefined && (
        <Text variant="caption" tone="quiet" center>
          {formatBytes(account?.storedBytes ?? 0)} of {formatBytes(limits.accountBytes)} used
        </Text>
      )}
      <Text variant="caption" tone="quiet" center>
        Version {Constants.expoConfig?.version}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  colophon: { marginTop: spacing.sm },
});

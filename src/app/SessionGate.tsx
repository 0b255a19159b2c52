import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';
import { KitProvider } from '@/components/KitProvider';
import { SessionContext } from '@/data/session/session';
import { useOpenSession } from '@/data/session/useOpenSession';
import { SignInScreen } from '@/features/auth/screens/SignInScreen';
import { makeStyles, useTheme } from '@/lib/theme';
import { SignedInApp } from './SignedInApp';

export function SessionGate(): ReactElement {
  const styles = useStyles();
  const { scheme, colors } = useTheme();
  const session = useOpenSession();

  useEffect(() => {
    void setBackgroundColorAsync(colors.page);
  }, [colors]);

  return (
    <View style={styles.page}>
      <StatusBar style={scheme === 'dark' || session === null ? 'light' : 'dark'} />
      {session === null && (
        <KitProvider>
          <View role="main" style={styles.page}>
            <SignInScreen />
          </View>
        </KitProvider>
      )}
      {session && (
        <SessionContext key={session.uid} value={session}>
          <PersistQueryClientProvider
            client={session.queries.client}
            persistOptions={session.queries.persistOptions}
          >
            <KitProvider>
              {/* Sheets are drawn at this host, inside the session that their contents read. */}
              <Portal.Host>
                <View role="main" style={styles.page}>
                  <SignedInApp />
                </View>
              </Portal.Host>
            </KitProvider>
          </PersistQueryClientProvider>
        </SessionContext>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({ page: { flex: 1, backgroundColor: colors.page } }));

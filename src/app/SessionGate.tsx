import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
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
    <View role="main" style={styles.page}>
      <StatusBar style={scheme === 'dark' || session === null ? 'light' : 'dark'} />
      {session === null && <SignInScreen />}
      {session && (
        <SessionContext key={session.uid} value={session}>
          <PersistQueryClientProvider
            client={session.queries.client}
            persistOptions={session.queries.persistOptions}
          >
            <SignedInApp />
          </PersistQueryClientProvider>
        </SessionContext>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({ page: { flex: 1, backgroundColor: colors.page } }));

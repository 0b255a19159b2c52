import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { KitProvider } from '@/components/KitProvider';
import { useDevice, useDeviceLoaded } from '@/data/session/device';
import { useAppFonts } from '@/lib/fonts';
import { ThemeProvider } from '@/lib/theme';
import { ServicesContext, type Services } from '@/services/services';
import { SessionGate } from './SessionGate';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  services: Services;
  /** Anything that one of the services has to draw, such as a sheet of its own. */
  children?: ReactNode;
}

export function App({ services, children }: AppProps): ReactElement | null {
  const theme = useDevice((device) => device.theme);
  const fontsLoaded = useAppFonts();
  const ready = useDeviceLoaded() && fontsLoaded;

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={styles.fill}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeProvider preference={theme}>
            <ErrorBoundary>
              <KitProvider>
                <SessionGate />
                {children}
              </KitProvider>
            </ErrorBoundary>
          </ThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

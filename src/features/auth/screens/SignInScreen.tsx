import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { DuskArtwork } from '@/components/DuskArtwork';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { Wordmark } from '@/components/Wordmark';
import { DarkSurface } from '@/lib/theme';
import { fixed, fonts, spacing } from '@/lib/tokens';
import { useSignIn } from '../hooks/useSignIn';

export function SignInScreen(): ReactElement {
  const { start, busy, problem } = useSignIn();
  const insets = useSafeAreaInsets();
  return (
    <DarkSurface>
      <View style={styles.page}>
        <StatusBar style="light" />
        <DuskArtwork />
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <View style={[styles.top, { marginTop: insets.top }]}>
            <Wordmark size={23} />
          </View>
          <LinearGradient
            colors={[fixed.clear, fixed.shade]}
            locations={[0, 0.5]}
            style={[styles.words, { paddingBottom: insets.bottom + spacing.xl }]}
          >
            <Text variant="display" heading={1} maxFontSizeMultiplier={1.3}>
              Say it now.{'\n'}
              <Text variant="display" maxFontSizeMultiplier={1.3} style={styles.accent}>
                It keeps till then.
              </Text>
            </Text>
            {problem ? (
              <Notice {...problem} tone="danger" action={{ label: 'Try again', onPress: start }} />
            ) : (
              <Text variant="large" style={styles.purpose}>
                Record a memory and choose who gets it, and when. No feed, no ads, no one else.
              </Text>
            )}
            <Button label="Sign in with Apple" icon="logo-apple" busy={busy} onPress={start} />
          </LinearGradient>
        </ScrollView>
      </View>
    </DarkSurface>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: fixed.black },
  content: { flexGrow: 1, justifyContent: 'space-between' },
  top: { padding: spacing.xl },
  words: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingTop: 2 * spacing.xxl },
  accent: { fontFamily: fonts.serifItalic, fontSize: 46, letterSpacing: -0.5 },
  purpose: { marginBottom: spacing.lg, color: fixed.softWhite },
});

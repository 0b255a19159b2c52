import { limits } from '@domain/limits';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Button } from '@/components/Button';
import { GlassButton } from '@/components/GlassButton';
import { TextField } from '@/components/TextField';
import { spacing, typography } from '@/lib/tokens';
import type { Letter } from '../hooks/useLetter';
import { Frame } from './Frame';

interface WriteModeProps {
  letter: Letter;
  onDone: (memoryId: string) => void;
}

export function WriteMode({ letter, onDone }: WriteModeProps): ReactElement {
  const typing = useKeyboardState((keyboard) => keyboard.isVisible);

  function finish(): void {
    const memoryId = letter.finish();
    if (memoryId) onDone(memoryId);
  }

  return (
    <Frame
      fill
      top={
        <View style={styles.buttons}>
          {typing && (
            <GlassButton
              icon="chevron-down"
              label="Hide keyboard"
              onPress={() => Keyboard.dismiss()}
            />
          )}
          <Button label="Done" size="small" onPress={finish} style={styles.done} />
        </View>
      }
    >
      <TextField
        label="Your words"
        hideLabel
        variant="plain"
        multiline
        autoFocus
        placeholder="What would you like them to know?"
        value={letter.text}
        onChangeText={letter.change}
        limit={limits.text}
        error={letter.error}
        hint={letter.text.trim() ? 'Kept as you type' : null}
        style={styles.page}
        inputStyle={styles.words}
      />
    </Frame>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  done: { minWidth: 76 },
  page: { flex: 1, paddingHorizontal: spacing.xl, paddingBottom: spacing.xs },
  words: { ...typography.reading, flex: 1 },
});

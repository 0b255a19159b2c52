import { useEffect, useId, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { create } from 'zustand';
import { useTheme } from '@/lib/theme';
import { radii, spacing } from '@/lib/tokens';
import { Button } from './Button';
import { DoubleTapShield } from './DoubleTapShield';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { useAsking, type Question } from './useConfirm';

const useHosts = create<{ ids: string[] }>(() => ({ ids: [] }));

/** The app mounts one, and so does each open sheet. The newest asks, so the dialog is on top. */
export function ConfirmHost(): ReactElement | null {
  const id = useId();
  const newest = useHosts(({ ids }) => ids.at(-1) === id);
  const { asking } = useAsking();

  useEffect(() => {
    useHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => {
      const ids = useHosts.getState().ids.filter((other) => other !== id);
      useHosts.setState({ ids });
      // A question left open at sign-out must not greet the next account.
      if (ids.length === 0) useAsking.getState().asking?.settle(false);
    };
  }, [id]);

  return newest && asking ? <ConfirmDialog key={asking.id} {...asking} /> : null;
}

interface ConfirmDialogProps {
  question: Question;
  settle: (confirmed: boolean) => void;
}

function ConfirmDialog({ question, settle }: ConfirmDialogProps): ReactElement {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', danger } = question;
  const { colors } = useTheme();
  const [answer, setAnswer] = useState<boolean | null>(null);
  const decline = (): void => setAnswer(false);
  return (
    <Overlay
      label={title}
      visible={answer === null}
      onRequestClose={decline}
      onGone={() => settle(answer === true)}
    >
      <Dialog
        visible
        // Its backdrop would otherwise take keyboard focus, where nobody can see it.
        dismissable={false}
        onDismiss={decline}
        style={[styles.dialog, { backgroundColor: colors.raised }]}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <Text variant="headline" heading={2}>
            {title}
          </Text>
          {message ? <Text tone="quiet">{message}</Text> : null}
        </ScrollView>
        <View style={styles.buttons}>
          {/* First, though drawn last, so that focus starts on the harmless answer. */}
          <Button label={cancelLabel} variant="quiet" onPress={decline} />
          <Button
            label={confirmLabel}
            variant={danger ? 'danger' : 'primary'}
            onPress={() => setAnswer(true)}
          />
          <DoubleTapShield />
        </View>
      </Dialog>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: 350,
    maxHeight: '90%',
    marginHorizontal: 0,
    borderRadius: radii.lg,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.xl },
  buttons: {
    flexDirection: 'column-reverse',
    gap: spacing.sm,
    margin: spacing.xl,
    marginBottom: spacing.lg,
  },
});

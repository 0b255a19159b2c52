import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { OfflineStrip } from '@/components/OfflineStrip';
import { useOutbox } from '@/data/session/session';
import { useOnline } from '@/lib/network';
import { makeStyles } from '@/lib/theme';
import { Coverable } from './Coverable';

const FULL =
  'This phone could not save your latest change. Free some space before closing Tillthen.';

/** Puts the slim strip over a screen while the phone is offline or too full to save. */
export function ScreenFrame({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const cannotSave = useStore(useOutbox().activity, (activity) => activity.cannotSave);
  const shown = !useOnline() || cannotSave;
  return (
    <Coverable>
      {shown && (
        <View style={[styles.strip, { paddingTop: insets.top }]}>
          <OfflineStrip message={cannotSave ? FULL : undefined} />
        </View>
      )}
      <SafeAreaInsetsContext value={shown ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </Coverable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  strip: { backgroundColor: colors.well },
}));

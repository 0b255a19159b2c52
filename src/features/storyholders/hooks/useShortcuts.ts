import type { Audience } from '@domain/recipients';
import type { ActionCell } from '@/components/ActionCells';
import { useAppNavigation } from '@/lib/routes';

/** Starts a memory or a request with its recipients already chosen. */
export function useShortcuts(audience: Audience): Record<'record' | 'ask', ActionCell> {
  const navigation = useAppNavigation();
  return {
    record: {
      icon: 'mic-outline',
      label: 'Record',
      onPress: () => navigation.navigate('Capture', { audience }),
    },
    ask: {
      icon: 'sparkles-outline',
      label: 'Ask',
      onPress: () => navigation.navigate('NewSpark', { audience }),
    },
  };
}

import { useKeepAwake } from 'expo-keep-awake';

/** The screen stays on for as long as this is mounted. */
export function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

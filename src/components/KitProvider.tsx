import type { ReactElement, ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ConfirmHost } from './ConfirmHost';
import { ToastHost } from './Toast';

/** Mount it once, inside the safe-area and theme providers. */
export function KitProvider({ children }: { children: ReactNode }): ReactElement {
  return (
    <KeyboardProvider>
      <ConfirmHost />
      {children}
      <ToastHost />
    </KeyboardProvider>
  );
}

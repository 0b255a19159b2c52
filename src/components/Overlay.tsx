import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useId,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Modal, Platform } from 'react-native';
import { create } from 'zustand';

interface Layer {
  id: string;
  parent: string | null;
}

/** A modal that iOS never presented reports no dismissal, and must not block the next one. */
const LONGEST_DISMISSAL_MS = 600;

const ParentContext = createContext<string | null>(null);
const useLayers = create<{ layers: Layer[] }>(() => ({ layers: [] }));

function join(layer: Layer): void {
  useLayers.setState(({ layers }) =>
    layers.some(({ id }) => id === layer.id) ? {} : { layers: [...layers, layer] },
  );
}

function leave(id: string): void {
  useLayers.setState(({ layers }) => ({ layers: layers.filter((layer) => layer.id !== id) }));
}

interface OverlayProps {
  label: string;
  visible: boolean;
  /** Escape, or Android's back button. */
  onRequestClose: () => void;
  /** It has left the screen, and something else may now be presented. */
  onGone?: () => void;
  children: ReactNode;
}

/**
 * The window under a sheet or dialog: it holds focus, and hides the page from screen readers.
 * iOS drops a modal presented while its sibling is still leaving, so there siblings take turns.
 */
export function Overlay({
  label,
  visible,
  onRequestClose,
  onGone,
  children,
}: OverlayProps): ReactElement | null {
  const id = useId();
  const parent = use(ParentContext);
  const joined = useLayers(({ layers }) => layers.some((layer) => layer.id === id));
  const first = useLayers(
    ({ layers }) => layers.find((layer) => layer.parent === parent)?.id === id,
  );
  const takesTurns = Platform.OS === 'ios';
  const reportsDismissal = takesTurns && first;

  function finish(): void {
    leave(id);
    onGone?.();
  }
  const finishNow = useEffectEvent(finish);

  useEffect(() => {
    if (visible) join({ id, parent });
    else if (joined && !reportsDismissal) finishNow();
    else if (joined) {
      const timer = setTimeout(finishNow, LONGEST_DISMISSAL_MS);
      return () => clearTimeout(timer);
    }
  }, [visible, joined, reportsDismissal, id, parent]);
  useEffect(() => () => leave(id), [id]);

  if (!joined) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      visible={visible && (first || !takesTurns)}
      onRequestClose={onRequestClose}
      onDismiss={reportsDismissal ? finish : undefined}
    >
      <ParentContext value={id}>{children}</ParentContext>
    </Modal>
  );
}

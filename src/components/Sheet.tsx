import { useEffect, useState, type ReactElement } from 'react';
import { useReducedMotion } from '@/lib/motion';
import { durations } from '@/lib/tokens';
import { ConfirmHost } from './ConfirmHost';
import { Overlay } from './Overlay';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

interface SheetProps extends SheetPanelProps {
  /** It has slid away, and a system picker or another screen may now be presented. */
  onClosed?: () => void;
}

/** A bottom sheet. To stack one on another, render it among the other's children. */
export function Sheet({ onClosed, ...panel }: SheetProps): ReactElement {
  const { visible, title, onClose } = panel;
  const still = useReducedMotion();
  const [phase, setPhase] = useState<'open' | 'leaving' | 'gone'>('gone');
  const [openings, setOpenings] = useState(0);

  if (visible && phase !== 'open') {
    setPhase('open');
    setOpenings(openings + 1);
  }
  if (!visible && phase === 'open') setPhase('leaving');

  // The panel reports no end to a slide that was interrupted, so the clock decides.
  useEffect(() => {
    if (phase !== 'leaving') return;
    const timer = setTimeout(() => setPhase('gone'), still ? 0 : durations.slide);
    return () => clearTimeout(timer);
  }, [phase, still]);

  return (
    <Overlay label={title} visible={phase !== 'gone'} onRequestClose={onClose} onGone={onClosed}>
      <SheetPanel key={openings} {...panel} />
      {visible && <ConfirmHost />}
    </Overlay>
  );
}

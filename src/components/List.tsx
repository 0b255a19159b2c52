import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactElement, type Ref } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

const FROM_THE_TOP = { disabled: true };

/**
 * A FlashList that can be searched. Do not feed it from `useDeferredValue`: it lays out during
 * render, so a render that React abandons leaves it with the wrong rows.
 */
export function List<T>(props: FlashListProps<T> & { ref?: Ref<FlashListRef<T>> }): ReactElement {
  return (
    <FlashList
      CellRendererComponent={Cell}
      // As on a phone. A browser's default is twice this, and each keystroke draws it all.
      drawDistance={250}
      maintainVisibleContentPosition={FROM_THE_TOP}
      keyboardShouldPersistTaps="handled"
      // A browser would take the list shrinking under a search for a drag.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      {...props}
    />
  );
}

/** A row's size can be reported after a search has removed the row, and FlashList then throws. */
function Cell({ onLayout, ...props }: ViewProps): ReactElement {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => {
      report.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => report.current?.(event)} />;
}

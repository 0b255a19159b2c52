import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 600;

/** Covers its parent for a moment, so that a double tap cannot press what the first tap brought up. */
export function DoubleTapShield(): ReactElement | null {
  const [up, setUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return up ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}

import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 300;

/**
 * Covers a screen for a moment when it appears. Main buttons share one spot, so the
 * second half of a double tap on Save would otherwise press Start.
 */
export function TapShield() {
  const [raised, setRaised] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setRaised(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return raised ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}

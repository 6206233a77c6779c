import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../../../theme';
import { COUNTDOWN_SIZE, usePanelLayout } from './usePanelLayout';

interface Props {
  top?: ReactNode;
  cue: ReactNode;
  bottom?: ReactNode;
}

/** Two rows of a fixed height, with the cue between them. */
export function Panel({ top, cue, bottom }: Props) {
  const { panel } = usePanelLayout();
  return (
    <View style={[styles.panel, panel]} testID="panel">
      <View style={styles.top}>{top}</View>
      {cue}
      <View style={styles.bottom}>{bottom}</View>
    </View>
  );
}

const row = {
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'space-between',
  gap: space.xs,
} as const;

const styles = StyleSheet.create({
  panel: {
    alignSelf: 'center',
    maxHeight: '100%',
    paddingTop: space.xs,
    paddingBottom: space.sm,
  },
  top: { ...row, minHeight: size.target },
  bottom: { ...row, height: COUNTDOWN_SIZE },
});

import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { space } from '../../theme';
import { ScoreRing } from './ScoreRing';

interface Props extends AccessibilityProps {
  leading: ReactNode;
  title: string;
  caption: string;
  score: number | null;
  /** Read by screen readers in place of the title. */
  spokenTitle?: string;
}

/** A practice in History, or a pose in Summary. */
export function ScoredRow({
  leading,
  title,
  spokenTitle = title,
  caption,
  score,
  ...accessibility
}: Props) {
  const spokenScore = score === null ? 'no score' : `score ${score}`;
  return (
    <Card
      accessible
      role="group"
      aria-label={`${spokenTitle}, ${caption}, ${spokenScore}`}
      style={styles.row}
      {...accessibility}
    >
      {leading}
      <View style={styles.words}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="caption" tone="softInk">
          {caption}
        </AppText>
      </View>
      <ScoreRing score={score} scale="small" />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.inset,
    padding: space.inset,
  },
  words: { flex: 1 },
});

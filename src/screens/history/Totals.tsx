import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { averageScore, elapsedSec, type PracticeLog } from '../../practice/practiceLog';
import { space } from '../../theme';
import { completedShare, duration } from './logWording';
import { ScoreRing } from './ScoreRing';

export function Totals({ log }: { log: PracticeLog }) {
  return (
    <Card style={styles.totals}>
      <View style={styles.figures}>
        {log.practisedSec === undefined ? (
          <Total label="Time elapsed" value={duration(elapsedSec(log))} />
        ) : (
          <Total label="Total time" value={duration(log.practisedSec)} />
        )}
        <Total label="Completed" value={completedShare(log)} />
      </View>
      <View accessible style={styles.average}>
        <ScoreRing score={averageScore(log.results)} scale="large" />
        <AppText variant="caption" tone="softInk">
          Average score
        </AppText>
      </View>
    </Card>
  );
}

function Total({ label, value }: { label: string; value: string }) {
  return (
    <View accessible>
      <AppText variant="caption" tone="softInk">
        {label}
      </AppText>
      <AppText variant="heading">{value}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: space.md,
    alignItems: 'center',
    padding: space.lg,
  },
  figures: { gap: space.md },
  average: { alignItems: 'center', gap: space.sm },
});

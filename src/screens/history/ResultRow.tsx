import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { PoseTile } from '../../components/ui/Tile';
import { findPose } from '../../poses/library';
import { poseTitle } from '../../poses/poseTitle';
import { wasHeld, type PoseResult } from '../../practice/practiceLog';
import { space } from '../../theme';
import { secondsHeld, spokenScore } from './logWording';
import { ScoreRing } from './ScoreRing';

const STATUS_NOTES = { completed: '', skipped: ' · Skipped', stopped: ' · Stopped' };

function captionsOf(result: PoseResult): string[] {
  const { heldSec, targetSec, status, gentle, longestHoldSec } = result;
  const captions = [`${secondsHeld(heldSec)} of ${targetSec} s${STATUS_NOTES[status]}`];
  if (gentle) {
    captions.push('Gentle form');
  }
  if (longestHoldSec !== undefined && wasHeld(result)) {
    captions.push(`Longest hold ${secondsHeld(longestHoldSec)} s`);
  }
  return captions;
}

export function ResultRow({ result }: { result: PoseResult }) {
  const pose = findPose(result.poseId);
  const title = pose ? poseTitle(pose) : result.poseId;
  const captions = captionsOf(result);
  const score = wasHeld(result) ? result.score : null;
  const cue = pose?.cues.find(({ id }) => id === result.cueId);
  const spoken = [title, ...captions, spokenScore(score)].join(', ');
  return (
    <Card
      accessible
      role="group"
      aria-label={cue ? `${spoken}. To work on: ${cue.text}` : spoken}
      style={styles.card}
    >
      <View style={styles.row}>
        {pose && <PoseTile pose={pose} form={result.gentle ? 'gentle' : 'full'} />}
        <View style={styles.words}>
          <AppText variant="strong">{title}</AppText>
          <AppText variant="caption" tone="softInk">
            {captions.join('\n')}
          </AppText>
        </View>
        <ScoreRing score={score} scale="small" />
      </View>
      {cue && (
        <AppText variant="caption" style={styles.cue}>
          <AppText variant="label" tone="primary">
            To work on:
          </AppText>{' '}
          {cue.text}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.inset },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.inset },
  words: { flex: 1 },
  cue: { paddingHorizontal: space.xs },
});

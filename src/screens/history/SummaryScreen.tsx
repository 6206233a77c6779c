import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { PoseTile } from '../../components/ui/Tile';
import type { StackProps } from '../../navigation/routes';
import { findPose } from '../../poses/library';
import { poseTitle } from '../../poses/poseTitle';
import { averageScore, wasHeld, type PoseResult } from '../../practice/practiceLog';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { ensureSaved } from '../../store/thunks';
import { space } from '../../theme';
import { practiceDuration } from '../wording';
import { ScoredRow } from './ScoredRow';
import { ScoreRing } from './ScoreRing';

const STATUS_NOTES = { completed: '', skipped: ' · Skipped', stopped: ' · Stopped' };

export function SummaryScreen({ navigation, route }: StackProps<'Summary'>) {
  const dispatch = useAppDispatch();
  const log = useAppSelector((state) =>
    state.logs.find(({ id }) => id === route.params.logId),
  );
  const saveFailed = useAppSelector((state) => state.notices.saveFailed);
  const [triedToLeave, setTriedToLeave] = useState(false);
  if (!log) {
    return null;
  }

  const completed = log.results.filter((result) => result.status === 'completed');
  const leave = () => navigation.popTo('Tabs', { screen: 'Practice' });
  const saveAndLeave = async () => {
    if (!(await dispatch(ensureSaved))) {
      setTriedToLeave(true);
    } else if (navigation.isFocused()) {
      leave();
    }
  };

  return (
    <Screen
      title="Summary"
      subtitle={log.sessionName}
      footer={
        <>
          <Button label="Done" onPress={saveAndLeave} />
          {saveFailed && triedToLeave && (
            <Button kind="quiet" label="Save later" onPress={leave} />
          )}
        </>
      }
    >
      <Card style={styles.totals}>
        <View style={styles.figures}>
          <Total label="Total time" value={practiceDuration(log)} />
          <Total
            label="Completed"
            value={`${completed.length} of ${log.results.length}`}
          />
        </View>
        <View accessible style={styles.average}>
          <ScoreRing score={averageScore(log.results)} scale="large" />
          <AppText variant="caption" tone="softInk">
            Average score
          </AppText>
        </View>
      </Card>
      <Section title="Time held and alignment score">
        {log.results.map((result, index) => (
          <ResultRow key={index} result={result} />
        ))}
      </Section>
    </Screen>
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

function ResultRow({ result }: { result: PoseResult }) {
  const { heldSec, targetSec, status } = result;
  const pose = findPose(result.poseId);
  return (
    <ScoredRow
      leading={pose && <PoseTile pose={pose} />}
      title={pose ? poseTitle(pose) : result.poseId}
      caption={`${Math.floor(heldSec)} of ${targetSec} s${STATUS_NOTES[status]}`}
      score={wasHeld(result) ? result.score : null}
    />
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

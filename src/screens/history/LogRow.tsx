import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Row } from '../../components/ui/Row';
import { Section } from '../../components/ui/Section';
import { SwipeToRemove } from '../../components/ui/SwipeToRemove';
import { Tile } from '../../components/ui/Tile';
import { averageScore, elapsedSec, type PracticeLog } from '../../practice/practiceLog';
import { useAppDispatch } from '../../store/hooks';
import { logDeleted } from '../../store/slices/logs';
import { completedShare, duration } from './logWording';
import { ScoreRing } from './ScoreRing';
import type { LogDates } from './useLogDates';

interface Props {
  log: PracticeLog;
  /** The first row of each month carries the month's heading. */
  above: PracticeLog | undefined;
  dates: LogDates;
  onOpen: (logId: string) => void;
}

export const LogRow = memo(({ log, above, dates, onOpen }: Props) => {
  const { month, weekday, day, time } = dates;
  const dispatch = useAppDispatch();
  const remove = () => dispatch(logDeleted(log.id));
  const name = `${log.sessionName}, ${day(log)} ${month(log)}`;
  const length =
    log.practisedSec === undefined
      ? `${duration(elapsedSec(log))} elapsed`
      : duration(log.practisedSec);
  const row = (
    <SwipeToRemove verb="Delete" name={name} onRemove={remove}>
      <Row
        title={log.sessionName}
        onPress={() => onOpen(log.id)}
        leading={
          <Tile>
            <AppText variant="caption" tone="primary">
              {weekday(log)}
            </AppText>
            <AppText variant="button" tone="primary">
              {day(log)}
            </AppText>
          </Tile>
        }
        trailing={<ScoreRing score={averageScore(log.results)} scale="small" />}
        accessibilityActions={[{ name: 'delete', label: 'Delete' }]}
        onAccessibilityAction={remove}
      >
        <View style={styles.wrapping}>
          <Caption text={`${time(log)} · `} />
          <Caption text={length} />
        </View>
        <Caption text={`${completedShare(log)} completed`} />
      </Row>
    </SwipeToRemove>
  );
  return above && month(above) === month(log) ? (
    row
  ) : (
    <Section title={month(log)}>{row}</Section>
  );
});

const Caption = ({ text }: { text: string }) => (
  <AppText variant="caption" tone="softInk">
    {text}
  </AppText>
);

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap' },
});

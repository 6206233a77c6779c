import { memo } from 'react';
import { AppText } from '../../components/ui/AppText';
import { Section } from '../../components/ui/Section';
import { SwipeToRemove } from '../../components/ui/SwipeToRemove';
import { Tile } from '../../components/ui/Tile';
import { averageScore, type PracticeLog } from '../../practice/practiceLog';
import { useAppDispatch } from '../../store/hooks';
import { logDeleted } from '../../store/slices/logs';
import { practiceDuration } from '../wording';
import { ScoredRow } from './ScoredRow';

function startOf(options: Intl.DateTimeFormatOptions, locale?: string) {
  const { format } = new Intl.DateTimeFormat(locale, options);
  return (log: PracticeLog) => format(Date.parse(log.startedAt));
}

// Words are in the app's language, and the time is on the phone's 12 or 24 hour clock.
const month = startOf({ month: 'long', year: 'numeric' }, 'en-GB');
const weekday = startOf({ weekday: 'short' }, 'en-GB');
const day = startOf({ day: 'numeric' }, 'en-GB');
const time = startOf({ hour: 'numeric', minute: '2-digit' });

interface Props {
  log: PracticeLog;
  /** The first row of each month carries the month's heading. */
  above: PracticeLog | undefined;
}

export const LogRow = memo(({ log, above }: Props) => {
  const dispatch = useAppDispatch();
  const remove = () => dispatch(logDeleted(log.id));
  const name = `${log.sessionName}, ${day(log)} ${month(log)}`;
  const row = (
    <SwipeToRemove verb="Delete" name={name} onRemove={remove}>
      <ScoredRow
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
        title={log.sessionName}
        spokenTitle={name}
        caption={`${time(log)} · ${practiceDuration(log)}`}
        score={averageScore(log.results)}
        accessibilityActions={[{ name: 'delete', label: 'Delete' }]}
        onAccessibilityAction={remove}
      />
    </SwipeToRemove>
  );
  return above && month(above) === month(log) ? (
    row
  ) : (
    <Section title={month(log)}>{row}</Section>
  );
});

import { useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { Button } from '../../components/ui/Button';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { ListScreen } from '../../components/ui/ListScreen';
import { Message } from '../../components/ui/Message';
import { Title } from '../../components/ui/Title';
import type { TabProps } from '../../navigation/routes';
import type { PracticeLog } from '../../practice/practiceLog';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { clearHistory } from '../../store/thunks';
import { LogRow } from './LogRow';
import { useLogDates } from './useLogDates';

const byDateDescending = (logs: PracticeLog[]) =>
  logs
    .map((log) => ({ log, startedMs: Date.parse(log.startedAt) }))
    .reverse()
    .sort((a, b) => b.startedMs - a.startedMs)
    .map(({ log }) => log);

export function HistoryScreen({ navigation }: TabProps<'History'>) {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  // The tab stays mounted under a practice, whose saves mustn't sort and draw it again.
  const logs = useAppSelector(
    (state) => state.logs,
    (shown, latest) => shown === latest || !isFocused,
  );
  const hasSetAside = useAppSelector((state) => state.notices.hasSetAside);
  const newestFirst = useMemo(() => byDateDescending(logs), [logs]);
  const dates = useLogDates();
  const open = useCallback(
    (logId: string) => navigation.navigate('Summary', { logId, fromHistory: true }),
    [navigation],
  );
  const [askingToClear, setAskingToClear] = useState(false);
  const clear = () => {
    dispatch(clearHistory);
    setAskingToClear(false);
  };
  return (
    <>
      <ListScreen
        header={
          <Title
            title="History"
            action={
              (logs.length > 0 || hasSetAside) && (
                <Button
                  kind="quiet"
                  label="Clear all"
                  onPress={() => setAskingToClear(true)}
                />
              )
            }
          />
        }
        data={newestFirst}
        renderRow={(log, index) => (
          <LogRow log={log} above={newestFirst[index - 1]} dates={dates} onOpen={open} />
        )}
        empty={
          <Message
            poseIds={['staff', 'boat', 'child']}
            title="Your practices will appear here."
            body={
              hasSetAside
                ? "Some data that couldn't be opened is set aside on this phone."
                : 'They are kept only on this phone.'
            }
          />
        }
      />
      <ConfirmDialog
        visible={askingToClear}
        title="Clear all history?"
        body={
          hasSetAside
            ? 'Every practice will be gone for good, even those that were set aside, and so will any damaged session. Your other sessions and settings stay.'
            : 'Every practice will be gone for good. Your sessions and settings stay.'
        }
        confirmLabel="Clear history"
        onConfirm={clear}
        onCancel={() => setAskingToClear(false)}
      />
    </>
  );
}

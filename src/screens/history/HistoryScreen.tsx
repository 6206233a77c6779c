import { useMemo, useState } from 'react';
import { Button } from '../../components/ui/Button';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { ListScreen } from '../../components/ui/ListScreen';
import { Message } from '../../components/ui/Message';
import { Title } from '../../components/ui/Title';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { clearHistory } from '../../store/thunks';
import { LogRow } from './LogRow';

export function HistoryScreen() {
  const dispatch = useAppDispatch();
  const logs = useAppSelector((state) => state.logs);
  const newestFirst = useMemo(() => [...logs].reverse(), [logs]);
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
              logs.length > 0 && (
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
        renderRow={(log, index) => <LogRow log={log} above={newestFirst[index - 1]} />}
        empty={
          <Message
            poseIds={['staff', 'boat', 'child']}
            title="Your practices will appear here."
            body="They are kept only on this phone."
          />
        }
      />
      <ConfirmDialog
        visible={askingToClear}
        title="Clear all history?"
        body="Every practice will be gone for good. Your sessions and settings stay."
        confirmLabel="Clear history"
        onConfirm={clear}
        onCancel={() => setAskingToClear(false)}
      />
    </>
  );
}

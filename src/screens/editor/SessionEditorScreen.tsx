import { useState } from 'react';
import uuid from 'react-native-uuid';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { IconButton } from '../../components/ui/IconButton';
import type { StackProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { fromDraft, toDraftItem, type SessionDraft } from '../../store/sessionDraft';
import { newItem, sessionDeleted, sessionSaved } from '../../store/slices/sessions';
import { PosePicker } from './PosePicker';
import { SequenceOffers } from './SequenceOffers';
import { SessionForm } from './SessionForm';
import { useLeaveGuard } from './useLeaveGuard';

export function SessionEditorScreen({ navigation, route }: StackProps<'SessionEditor'>) {
  const { sessionId, poseIds = [] } = route.params;
  const dispatch = useAppDispatch();
  const sessions = useAppSelector((state) => state.sessions);
  const [id] = useState(() => sessionId ?? uuid.v4());
  const [original] = useState((): SessionDraft => {
    const { name = '', items = poseIds.map(newItem) } =
      sessions.find((session) => session.id === id) ?? {};
    return { name, items: items.map(toDraftItem) };
  });
  const [draft, setDraft] = useState(original);
  const [picking, setPicking] = useState(false);
  const [hasPicked, setHasPicked] = useState(false);
  const [askingToDelete, setAskingToDelete] = useState(false);

  const closePicker = () => {
    setPicking(false);
    setHasPicked(true);
  };
  const leaving = useLeaveGuard({
    changed: JSON.stringify(draft) !== JSON.stringify(original),
    closeInstead: picking ? closePicker : null,
  });
  const save = () => {
    dispatch(sessionSaved({ id, ...fromDraft(draft) }));
    navigation.popTo('SessionDetail', { sessionId: id });
  };
  const remove = () => {
    dispatch(sessionDeleted(id));
    navigation.popTo('Tabs', { screen: 'Practice' });
  };

  if (picking) {
    return (
      <PosePicker
        items={draft.items}
        onChange={(items) => setDraft({ ...draft, items })}
        onDone={closePicker}
      />
    );
  }
  return (
    <>
      <SessionForm
        title={sessionId ? 'Edit session' : 'New session'}
        draft={draft}
        sessionId={id}
        startsAtEnd={hasPicked && draft.items.length > 0}
        setDraft={setDraft}
        onAddPoses={() => setPicking(true)}
        onSave={save}
        onBack={navigation.goBack}
        barAction={
          sessionId && (
            <IconButton
              icon="bin"
              label="Delete session"
              onPress={() => setAskingToDelete(true)}
            />
          )
        }
      >
        {!sessionId && draft.items.length === 0 && (
          <SequenceOffers
            onChoose={(name, items) =>
              setDraft({
                name: draft.name.trim() ? draft.name : name,
                items: items.map(toDraftItem),
              })
            }
          />
        )}
      </SessionForm>
      <ConfirmDialog
        {...leaving}
        title="Discard changes?"
        body="Your changes to this session will be lost."
        confirmLabel="Discard"
      />
      <ConfirmDialog
        visible={askingToDelete}
        title="Delete this session?"
        body={`"${original.name}" will be gone for good. Its practices stay in History.`}
        confirmLabel="Delete"
        onConfirm={remove}
        onCancel={() => setAskingToDelete(false)}
      />
    </>
  );
}

import { Button } from '../../components/ui/Button';
import { ListScreen } from '../../components/ui/ListScreen';
import { Message } from '../../components/ui/Message';
import { Title } from '../../components/ui/Title';
import type { StackProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { MAX_ITEMS } from '../../store/sessionDraft';
import { newItem, sessionSaved, type Session } from '../../store/slices/sessions';
import { SessionCard } from '../sessions/SessionCard';
import { poseCount } from '../wording';

export function AddToSessionScreen({ navigation, route }: StackProps<'AddToSession'>) {
  const { entryId, poseIds } = route.params;
  const dispatch = useAppDispatch();
  const sessions = useAppSelector((state) => state.sessions);

  const addTo = (session: Session) => {
    dispatch(
      sessionSaved({ ...session, items: [...session.items, ...poseIds.map(newItem)] }),
    );
    navigation.popTo('PoseDetail', { entryId, addedTo: session.name });
  };

  return (
    <ListScreen
      onBack={navigation.goBack}
      header={<Title title="Add to session" />}
      data={sessions}
      renderRow={(session) => {
        const count = poseCount(session.items.length);
        const fits = session.items.length + poseIds.length <= MAX_ITEMS;
        return (
          <SessionCard
            session={session}
            caption={fits ? count : `${count} · No room: the limit is ${MAX_ITEMS}`}
            disabled={!fits}
            onPress={() => addTo(session)}
          />
        );
      }}
      empty={
        <Message
          poseIds={poseIds}
          title="No sessions yet"
          body="Start a new one with this pose."
        />
      }
      footer={
        <Button
          label="New session"
          icon="plus"
          onPress={() => navigation.replace('SessionEditor', { poseIds })}
        />
      }
    />
  );
}

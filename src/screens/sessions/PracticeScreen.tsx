import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { ListScreen } from '../../components/ui/ListScreen';
import { Message } from '../../components/ui/Message';
import { Title } from '../../components/ui/Title';
import type { TabProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { describeSession } from './describeSession';
import { SessionCard } from './SessionCard';

export function PracticeScreen({ navigation }: TabProps<'Practice'>) {
  const sessions = useAppSelector((state) => state.sessions);
  const speed = useAppSelector((state) => state.settings.speed);
  const create = () => navigation.navigate('SessionEditor', {});
  return (
    <ListScreen
      header={
        <Title
          title="Practice"
          action={<IconButton icon="plus" label="New session" onPress={create} />}
        />
      }
      data={sessions}
      renderRow={(session) => (
        <SessionCard
          session={session}
          caption={describeSession(session, speed)}
          onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
        />
      )}
      empty={
        <Message
          poseIds={['upward-salute', 'warrior-2-left', 'downward-dog']}
          title="No sessions yet"
          body="Put a few poses in order, and Plumbline will coach you through them."
        />
      }
      footer={
        sessions.length === 0 && (
          <Button label="Create session" icon="plus" onPress={create} />
        )
      }
    />
  );
}

import { useState } from 'react';
import { Button } from '../../components/ui/Button';
import { Hint } from '../../components/ui/Hint';
import { IconButton } from '../../components/ui/IconButton';
import { Message } from '../../components/ui/Message';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import type { StackProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  enabledItems,
  sessionSaved,
  type SessionItem,
} from '../../store/slices/sessions';
import { describeSession } from './describeSession';
import { SessionItemRow } from './SessionItemRow';
import { useScrollToShow } from './useScrollToShow';

export function SessionDetailScreen({ navigation, route }: StackProps<'SessionDetail'>) {
  const { sessionId } = route.params;
  const dispatch = useAppDispatch();
  const session = useAppSelector((state) =>
    state.sessions.find(({ id }) => id === sessionId),
  );
  const speed = useAppSelector((state) => state.settings.speed);
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const { scrollRef, show } = useScrollToShow();
  if (!session) {
    // It has just been deleted, and this screen is on its way out.
    return null;
  }

  const enabled = enabledItems(session);
  const edit = () => {
    // Another pose may be in its place afterwards.
    setOpenIndex(null);
    navigation.navigate('SessionEditor', { sessionId });
  };
  const replaceItem = (index: number, changed: SessionItem) => {
    const items = session.items.map((item, at) => (at === index ? changed : item));
    dispatch(sessionSaved({ ...session, items }));
  };

  return (
    <Screen
      title={session.name}
      subtitle={describeSession(session, speed)}
      scrollRef={scrollRef}
      onBack={navigation.goBack}
      barAction={<IconButton icon="pencil" label="Edit session" onPress={edit} />}
      footer={
        <Button
          label="Start"
          icon="play"
          disabled={enabled.length === 0}
          onPress={() =>
            navigation.navigate('Coach', {
              sessionId,
              sessionName: session.name,
              items: enabled,
            })
          }
        />
      }
    >
      {speed !== 1 && (
        <Hint>{`Holds are ${speed > 1 ? 'shorter' : 'longer'} because your speed is ${speed}× in Settings.`}</Hint>
      )}
      {session.items.length === 0 ? (
        <Message icon="pencil" title="No poses" body="Edit this session to add some." />
      ) : (
        <Section
          title={
            enabled.length > 0
              ? 'Tap a pose to practise it alone'
              : 'Switch on at least one pose'
          }
        >
          {session.items.map((item, index) => (
            <SessionItemRow
              key={index}
              item={item}
              speed={speed}
              open={index === openIndex}
              onPress={() => setOpenIndex(index === openIndex ? null : index)}
              onOfferLayout={show}
              onChange={(changed) => replaceItem(index, changed)}
              onPractise={(title) =>
                navigation.navigate('Coach', {
                  sessionId: null,
                  sessionName: title,
                  items: [item],
                })
              }
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}

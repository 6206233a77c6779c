import { useCallback, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Feedback } from '../../components/ui/Feedback';
import { Field } from '../../components/ui/Field';
import type { PageProps } from '../../components/ui/Page';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { useAppSelector } from '../../store/hooks';
import {
  durationError,
  itemsError,
  nameError,
  type DraftItem,
  type SessionDraft,
} from '../../store/sessionDraft';
import { space } from '../../theme';
import { DraftItemList } from './DraftItemList';

interface Props extends PageProps {
  title: string;
  draft: SessionDraft;
  sessionId: string;
  setDraft: (update: (draft: SessionDraft) => SessionDraft) => void;
  onAddPoses: () => void;
  /** Called only when the draft has no errors. */
  onSave: () => void;
}

export function SessionForm({
  draft,
  sessionId,
  setDraft,
  onAddPoses,
  onSave,
  ...screen
}: Props) {
  const sessions = useAppSelector((state) => state.sessions);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [submitted, setSubmitted] = useState(false);
  const setItems = useCallback(
    (update: (items: DraftItem[]) => DraftItem[]) =>
      setDraft((old) => ({ ...old, items: update(old.items) })),
    [setDraft],
  );

  const findErrors = () => {
    const position = draft.items.findIndex((item) => durationError(item.duration)) + 1;
    return {
      name: nameError(draft.name, sessions, sessionId),
      items: itemsError(draft.items),
      // Shown by Save as well, since the pose may be scrolled out of sight.
      duration: position > 0 ? `Check the time for pose ${position}` : null,
    };
  };
  const submit = () => {
    Keyboard.dismiss();
    setSubmitted(true);
    const { name, items, duration } = findErrors();
    if (name) {
      scrollRef.current?.scrollTo({ y: 0 });
    } else if (!items && !duration) {
      onSave();
    }
  };
  const errors = submitted ? findErrors() : null;

  return (
    <Screen
      {...screen}
      scrollRef={scrollRef}
      footer={
        <>
          {errors?.duration && <Feedback kind="error" text={errors.duration} />}
          <Button label="Save" onPress={submit} />
        </>
      }
    >
      <Section title="Name">
        <Field
          accessibilityLabel="Session name"
          enterKeyHint="done"
          error={!!errors?.name}
          value={draft.name}
          onChangeText={(name) => setDraft((old) => ({ ...old, name }))}
        />
        {errors?.name && <Feedback kind="error" text={errors.name} />}
      </Section>
      <Section title="Poses and hold times">
        <DraftItemList items={draft.items} setItems={setItems} scrollRef={scrollRef} />
        <Button kind="secondary" label="Add poses" icon="plus" onPress={onAddPoses} />
        {errors?.items && <Feedback kind="error" text={errors.items} />}
        {draft.items.length > 0 && (
          <AppText variant="caption" tone="softInk" style={styles.hint}>
            Leave a time empty to use the ideal one. Drag a handle to reorder, or swipe
            left to remove.
          </AppText>
        )}
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { padding: space.xs },
});

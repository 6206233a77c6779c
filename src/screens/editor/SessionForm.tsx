import { useCallback, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Feedback } from '../../components/ui/Feedback';
import { Field } from '../../components/ui/Field';
import { Hint } from '../../components/ui/Hint';
import type { PageProps } from '../../components/ui/Page';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { findPose } from '../../poses/library';
import { poseTitle } from '../../poses/poseTitle';
import { useAppSelector } from '../../store/hooks';
import {
  durationError,
  itemsError,
  nameError,
  type DraftItem,
  type SessionDraft,
} from '../../store/sessionDraft';
import { DraftItemList } from './DraftItemList';
import { useFormScroll } from './useFormScroll';

interface Props extends PageProps {
  title: string;
  draft: SessionDraft;
  sessionId: string;
  /** That is where poses that have just been added are. */
  startsAtEnd: boolean;
  setDraft: (update: (draft: SessionDraft) => SessionDraft) => void;
  onAddPoses: () => void;
  /** Called only when the draft has no errors. */
  onSave: () => void;
  /** Goes below the form. */
  children: ReactNode;
}

export function SessionForm({
  draft,
  sessionId,
  startsAtEnd,
  setDraft,
  onAddPoses,
  onSave,
  children,
  ...screen
}: Props) {
  const sessions = useAppSelector((state) => state.sessions);
  const { scrollRef, nameRef, rows, ...scroll } = useFormScroll(startsAtEnd);
  const [submitted, setSubmitted] = useState(false);
  const setItems = useCallback(
    (update: (items: DraftItem[]) => DraftItem[]) =>
      setDraft((old) => ({ ...old, items: update(old.items) })),
    [setDraft],
  );

  const findErrors = () => ({
    name: nameError(draft.name, sessions, sessionId),
    items: itemsError(draft.items),
    mistimed: draft.items.find((item) => durationError(item.duration)),
  });
  const submit = () => {
    Keyboard.dismiss();
    setSubmitted(true);
    const { name, items, mistimed } = findErrors();
    if (name) {
      scroll.toName();
    } else if (mistimed) {
      scroll.toRow(mistimed.key);
    } else if (!items) {
      onSave();
    }
  };
  const errors = submitted ? findErrors() : null;
  const mistimedPose = errors?.mistimed && findPose(errors.mistimed.poseId);

  return (
    <Screen
      {...screen}
      scrollRef={scrollRef}
      footer={
        <>
          {mistimedPose && (
            <Feedback
              kind="error"
              text={`Check the time for ${poseTitle(mistimedPose)}`}
            />
          )}
          <Button label="Save" onPress={submit} />
        </>
      }
    >
      <Section ref={nameRef} title="Name">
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
        <DraftItemList
          items={draft.items}
          setItems={setItems}
          scrollRef={scrollRef}
          rows={rows}
        />
        <Button kind="secondary" label="Add poses" icon="plus" onPress={onAddPoses} />
        {errors?.items && <Feedback kind="error" text={errors.items} />}
        {draft.items.length > 0 && (
          <Hint onLayout={scroll.onEndLayout}>
            Times are for 1× speed. Leave one empty to use the ideal. Drag a handle to
            reorder, or swipe left to remove.
          </Hint>
        )}
      </Section>
      {children}
    </Screen>
  );
}

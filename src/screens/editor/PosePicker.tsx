import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { ChoiceDialog } from '../../components/ui/ChoiceDialog';
import { Feedback } from '../../components/ui/Feedback';
import { Icon } from '../../components/ui/Icon';
import type { LibraryEntry } from '../../poses/definition';
import { itemsError, toDraftItem, type DraftItem } from '../../store/sessionDraft';
import { newItem } from '../../store/slices/sessions';
import { space, usePalette } from '../../theme';
import { PoseList } from '../poses/PoseList';
import {
  isOneSided,
  posesFor,
  SIDE_OPTIONS,
  type SideChoice,
} from '../poses/sideOptions';
import { poseCount } from '../wording';

interface Props {
  items: DraftItem[];
  onChange: (items: DraftItem[]) => void;
  onDone: () => void;
}

export function PosePicker({ items, onChange, onDone }: Props) {
  const [askingSideOf, setAskingSideOf] = useState<LibraryEntry | null>(null);
  const [refusal, setRefusal] = useState<string | null>(null);

  const add = (entry: LibraryEntry, side: SideChoice) => {
    const grown = [
      ...items,
      ...posesFor(entry, side).map((pose) => toDraftItem(newItem(pose.id))),
    ];
    const error = itemsError(grown);
    setRefusal(error);
    setAskingSideOf(null);
    if (!error) {
      onChange(grown);
    }
  };
  const timesAdded = ({ sides }: LibraryEntry) =>
    items.filter((item) => sides.some((pose) => pose.id === item.poseId)).length;

  return (
    <>
      <PoseList
        title="Add poses"
        onChoose={(entry) =>
          isOneSided(entry) ? setAskingSideOf(entry) : add(entry, 'both')
        }
        renderTrailing={(entry) => <Tally count={timesAdded(entry)} />}
        onBack={onDone}
        footer={
          <>
            {items.length > 0 && (
              <Feedback
                kind={refusal ? 'error' : 'success'}
                text={refusal ?? `${poseCount(items.length)} in this session`}
              />
            )}
            <Button label="Done" onPress={onDone} />
          </>
        }
      />
      {askingSideOf && (
        <ChoiceDialog
          visible
          title={askingSideOf.sides[0].name}
          body="Which side would you like to add?"
          onCancel={() => setAskingSideOf(null)}
        >
          {SIDE_OPTIONS.map(({ value, label }) => (
            <Button
              key={value}
              kind="secondary"
              label={label}
              onPress={() => add(askingSideOf, value)}
            />
          ))}
        </ChoiceDialog>
      )}
    </>
  );
}

function Tally({ count }: { count: number }) {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.tally,
        { backgroundColor: count > 0 ? palette.primary : palette.tint },
      ]}
    >
      {count > 0 ? (
        <AppText variant="label" tone="onPrimary">
          {count}
        </AppText>
      ) : (
        <Icon name="plus" color={palette.primary} size={20} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tally: {
    minWidth: space.xl,
    minHeight: space.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: space.md,
  },
});

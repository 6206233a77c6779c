import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { ChoiceDialog } from '../../components/ui/ChoiceDialog';
import { Feedback } from '../../components/ui/Feedback';
import type { LibraryEntry } from '../../poses/definition';
import { itemsError, toDraftItem, type DraftItem } from '../../store/sessionDraft';
import { newItem } from '../../store/slices/sessions';
import { PoseList } from '../poses/PoseList';
import {
  choiceTitle,
  isOneSided,
  posesFor,
  SIDE_OPTIONS,
  type SideChoice,
} from '../poses/sideOptions';
import { poseCount } from '../wording';
import { Tally } from './Tally';

/** With less room than this, Undo goes on a line of its own. */
const MIN_STATUS_WIDTH = 160;

interface Props {
  items: DraftItem[];
  onChange: (items: DraftItem[]) => void;
  onDone: () => void;
}

export function PosePicker({ items, onChange, onDone }: Props) {
  const [askingSideOf, setAskingSideOf] = useState<LibraryEntry | null>(null);
  const [refusal, setRefusal] = useState<string | null>(null);
  const [additions, setAdditions] = useState<{ title: string; before: DraftItem[] }[]>(
    [],
  );
  const [latest, ...earlier] = additions;

  const add = (entry: LibraryEntry, side: SideChoice) => {
    const grown = [
      ...items,
      ...posesFor(entry, side).map((pose) => toDraftItem(newItem(pose.id))),
    ];
    const error = itemsError(grown);
    setRefusal(error);
    setAskingSideOf(null);
    if (!error) {
      setAdditions([{ title: choiceTitle(entry, side), before: items }, ...additions]);
      onChange(grown);
    }
  };
  const undoTo = (before: DraftItem[]) => {
    setRefusal(null);
    setAdditions(earlier);
    onChange(before);
  };
  const timesAdded = ({ sides }: LibraryEntry) =>
    items.filter((item) => sides.some((pose) => pose.id === item.poseId)).length;
  const total = `${poseCount(items.length)} in this session`;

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
              <View style={styles.status}>
                <View style={styles.words}>
                  <Feedback
                    kind={refusal ? 'error' : 'success'}
                    text={refusal ?? (latest ? `Added ${latest.title}\n${total}` : total)}
                  />
                </View>
                {latest && (
                  <Button
                    kind="quiet"
                    label="Undo"
                    onPress={() => undoTo(latest.before)}
                  />
                )}
              </View>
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

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  words: { flexGrow: 1, flexBasis: MIN_STATUS_WIDTH },
});

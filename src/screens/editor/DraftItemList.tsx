import { useCallback, useState } from 'react';
import { View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { Button } from '../../components/ui/Button';
import { ChoiceDialog } from '../../components/ui/ChoiceDialog';
import type { DraftItem } from '../../store/sessionDraft';
import { space } from '../../theme';
import { DraftItemRow } from './DraftItemRow';

interface Props {
  items: DraftItem[];
  setItems: (update: (items: DraftItem[]) => DraftItem[]) => void;
  /** Scrolled when a pose is dragged to its edge. */
  scrollRef: AnimatedRef<Animated.ScrollView>;
  /** Filled with each item's view, by its key. */
  rows: Map<string, View | null>;
}

const without = (key: string) => (items: DraftItem[]) =>
  items.filter((item) => item.key !== key);

const moved = (from: number, to: number) => (items: DraftItem[]) => {
  const reordered = [...items];
  reordered.splice(to, 0, ...reordered.splice(from, 1));
  return reordered;
};

/** Tapping a pose offers as buttons what a drag and a swipe do. */
export function DraftItemList({ items, setItems, scrollRef, rows }: Props) {
  const [tapped, setTapped] = useState<{ key: string; title: string } | null>(null);
  const index = items.findIndex((item) => item.key === tapped?.key);
  const choose: Props['setItems'] = (update) => {
    setItems(update);
    setTapped(null);
  };

  // Kept stable, so that a keystroke redraws one row and not thirty.
  const renderItem = useCallback(
    ({ item }: { item: DraftItem }) => (
      <View ref={(row) => void rows.set(item.key, row)}>
        <DraftItemRow
          item={item}
          onPress={(title) => setTapped({ key: item.key, title })}
          onDurationChange={(duration) =>
            setItems((all) =>
              all.map((each) => (each.key === item.key ? { ...each, duration } : each)),
            )
          }
          onRemove={() => setItems(without(item.key))}
        />
      </View>
    ),
    [rows, setItems],
  );

  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <Sortable.Grid
        data={items}
        renderItem={renderItem}
        onDragEnd={({ fromIndex, toIndex }) => setItems(moved(fromIndex, toIndex))}
        customHandle
        scrollableRef={scrollRef}
        rowGap={space.sm}
        overDrag="vertical"
        dragActivationDelay={0}
        activeItemScale={1.02}
        activeItemShadowOpacity={0}
      />
      {tapped && (
        <ChoiceDialog
          visible
          title={tapped.title}
          body={`Pose ${index + 1} of ${items.length}`}
          onCancel={() => setTapped(null)}
        >
          <Button
            kind="secondary"
            label="Move up"
            disabled={index === 0}
            onPress={() => choose(moved(index, index - 1))}
          />
          <Button
            kind="secondary"
            label="Move down"
            disabled={index === items.length - 1}
            onPress={() => choose(moved(index, index + 1))}
          />
          <Button
            kind="danger"
            label="Remove pose"
            onPress={() => choose(without(tapped.key))}
          />
        </ChoiceDialog>
      )}
    </>
  );
}

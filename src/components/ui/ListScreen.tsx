import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Page, scrollerProps, type PageProps } from './Page';

/** How many screenfuls of rows stay mounted. React Native's default is 21. */
const MOUNTED_SCREENS = 11;

interface Props<T> extends PageProps {
  header: ReactNode;
  data: T[];
  renderRow: (item: T, index: number) => ReactElement;
  empty?: ReactElement;
}

const Gap = () => <View style={styles.gap} />;

/** A Screen whose rows are virtualised. */
export function ListScreen<T extends { id: string }>({
  header,
  data,
  renderRow,
  empty,
  ...page
}: Props<T>) {
  return (
    <Page {...page}>
      <FlatList
        {...scrollerProps}
        data={data}
        renderItem={({ item, index }) => renderRow(item, index)}
        windowSize={MOUNTED_SCREENS}
        ListHeaderComponent={<View style={styles.header}>{header}</View>}
        ListEmptyComponent={empty}
        ItemSeparatorComponent={Gap}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, marginBottom: space.md },
  gap: { height: space.sm },
});

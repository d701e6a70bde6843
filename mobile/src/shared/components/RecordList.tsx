import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { FlatListProps } from 'react-native';
import { space } from '../../theme';
import { useShiftGuard } from '../utils';
import { ListSkeleton } from './ListSkeleton';
import { column } from './Page';

interface RecordListProps<Row> extends FlatListProps<Row> {
  isLoading: boolean;
  /** Shown when there are no rows and none are loading. */
  empty: ReactElement;
}

// Not the container's `gap`: FlatList does not measure that, and would lose its place.
function Gap(): ReactElement {
  return <View style={styles.gap} />;
}

/** A virtualised list of cards, as the body of a `Page scroll={false}`. Rows are keyed by `id`. */
export function RecordList<Row extends { id: string }>({
  isLoading,
  empty,
  ...list
}: RecordListProps<Row>): ReactElement {
  useShiftGuard(list.data);
  return (
    <FlatList
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListEmptyComponent={isLoading ? <ListSkeleton /> : empty}
      ItemSeparatorComponent={Gap}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponentStyle={styles.footer}
      refreshing={false}
      windowSize={7}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...column, flexGrow: 1, paddingVertical: space.lg },
  gap: { height: space.sm },
  header: { paddingBottom: space.sm },
  footer: { paddingTop: space.sm },
});

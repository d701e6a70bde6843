import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../../../shared/components';
import { space, useTheme } from '../../../theme';
import type { Column, Sort } from '../columns';

interface ColumnHeadingProps<Row, Key extends string> {
  column: Column<Row, Key>;
  sort: Sort<Key> | undefined;
  onSort(sort: Sort<Key>): void;
}

const orders = {
  asc: { word: 'ascending', icon: 'arrow-up', reversed: 'desc' },
  desc: { word: 'descending', icon: 'arrow-down', reversed: 'asc' },
} as const;

export function ColumnHeading<Row, Key extends string>({
  column: { title, share, sort: own },
  sort,
  onSort,
}: ColumnHeadingProps<Row, Key>): ReactElement {
  const { tones } = useTheme();
  const active = sort && sort.by === own?.by ? orders[sort.order] : undefined;
  const label = (
    <AppText
      variant="label"
      tone={active ? 'brand' : 'muted'}
      style={styles.label}
    >
      {title}
    </AppText>
  );
  return (
    <View role="columnheader" aria-sort={active?.word} style={{ flex: share }}>
      {own ? (
        <Touchable
          style={styles.button}
          onPress={() =>
            onSort({ by: own.by, order: active?.reversed ?? own.order })
          }
        >
          {label}
          <Icon
            name={active?.icon ?? 'swap-vertical'}
            size={14}
            color={active && tones.brand.ink}
          />
        </Touchable>
      ) : (
        label
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  label: { flexShrink: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './Icon';

interface FactRowProps {
  icon: IconName;
  label: string;
  value: string;
}

/** One labelled value in a card of details. */
export function FactRow({ icon, label, value }: FactRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} />
      <View style={styles.text}>
        <AppText variant="caption" tone="muted">
          {label}
        </AppText>
        <AppText variant="control">{value}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  text: { flex: 1 },
});

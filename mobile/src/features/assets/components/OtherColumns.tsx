import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { AppText, Panel, Section } from '../../../shared/components';
import { space } from '../../../theme';

interface OtherColumnsProps {
  attributes: Record<string, string>;
}

/** The columns of an imported row that the app has no field for, as they came. */
export function OtherColumns({
  attributes,
}: OtherColumnsProps): ReactElement | null {
  const { t } = useTranslation();
  const columns = Object.entries(attributes);
  return columns.length === 0 ? null : (
    <Section title={t('assets.otherColumns')}>
      <Panel testID="other-columns">
        {columns.map(([heading, text]) => (
          <View key={heading} style={styles.row}>
            <AppText tone="muted" style={styles.heading}>
              {heading}
            </AppText>
            <AppText selectable variant="control" style={styles.text}>
              {text}
            </AppText>
          </View>
        ))}
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  heading: { flex: 2 },
  text: { flex: 3 },
});

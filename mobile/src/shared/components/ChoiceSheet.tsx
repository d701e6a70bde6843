import { searchMatcher } from '@waterops/domain';
import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n';
import { corners, space, useTheme } from '../../theme';
import { AppText } from './AppText';
import type { Choice } from './ChoiceField';
import { Icon } from './Icon';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

interface ChoiceSheetProps<Value> {
  visible: boolean;
  title: string;
  choices: readonly (Choice<Value> & { meta?: string })[];
  value: Value | null | undefined;
  /** The sheet closes itself after a choice. */
  onChange(value: Value): void;
  onClose(): void;
  /** Shown above the choices. */
  children?: ReactNode;
}

const SEARCH_FROM = 10;
const MOST_SHOWN = 60;

/** Picks one of a list too long for chips, such as people or zones. */
export function ChoiceSheet<Value extends string>({
  choices,
  value,
  onChange,
  onClose,
  children,
  ...sheet
}: ChoiceSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const [search, setSearch] = useState('');
  const isWanted = searchMatcher(search);
  const matches = choices.filter(choice => isWanted(choice.label));
  const close = (): void => {
    setSearch('');
    onClose();
  };

  return (
    <Sheet {...sheet} onClose={close}>
      {children}
      {choices.length >= SEARCH_FROM && (
        <SearchField
          label={t('common.search')}
          value={search}
          onChangeText={setSearch}
        />
      )}
      <View role="radiogroup" aria-label={sheet.title}>
        {matches.slice(0, MOST_SHOWN).map(choice => {
          const isChosen = choice.value === value;
          return (
            <Touchable
              key={choice.value}
              role="radio"
              aria-checked={isChosen}
              style={styles.choice}
              onPress={() => {
                onChange(choice.value);
                close();
              }}
            >
              <Icon
                name={isChosen ? 'radio-button-on' : 'radio-button-off'}
                size={22}
                color={isChosen ? tones.brand.base : colors.outline}
              />
              <View style={styles.text}>
                <AppText variant={isChosen ? 'strong' : 'body'}>
                  {choice.label}
                </AppText>
                {choice.meta ? (
                  <AppText variant="caption" tone="muted">
                    {choice.meta}
                  </AppText>
                ) : null}
              </View>
            </Touchable>
          );
        })}
      </View>
      {matches.length === 0 && (
        <AppText tone="muted">{t('common.noMatch')}</AppText>
      )}
      {matches.length > MOST_SHOWN && (
        <AppText tone="muted">{t('common.searchForMore')}</AppText>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    borderRadius: corners.control,
  },
  text: { flex: 1 },
});

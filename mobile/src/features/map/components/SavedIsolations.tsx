import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { joinFacts, useTranslation } from '../../../i18n';
import { useIsolationsQuery } from '../../../services/isolation';
import { ListRow, PushButton, Sheet } from '../../../shared/components';
import { useFormat } from '../../../shared/utils';

interface SavedIsolationsProps {
  buttonStyle: StyleProp<ViewStyle>;
}

/** The way back to the user's unfinished isolations. */
export function SavedIsolations({
  buttonStyle,
}: SavedIsolationsProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { data: saved = [] } = useIsolationsQuery();
  const [isChoosing, setChoosing] = useState(false);
  if (saved.length === 0) {
    return null;
  }
  const only = saved.length === 1 ? saved[0] : undefined;
  const open = (isolationId: string): void => {
    setChoosing(false);
    navigation.navigate('Isolation', { isolationId });
  };
  return (
    <>
      <PushButton
        tone="warning"
        icon="valve"
        label={
          only
            ? t('isolation.saved.single', { code: only.lineCode })
            : t('isolation.saved.several', { number: saved.length })
        }
        onPress={() => (only ? open(only.id) : setChoosing(true))}
        style={buttonStyle}
      />
      <Sheet
        visible={isChoosing}
        title={t('isolation.saved.title')}
        onClose={() => setChoosing(false)}
      >
        {saved.map(({ id, lineCode, stage, startedAt }) => (
          <ListRow
            key={id}
            icon="valve"
            title={t('isolation.burstOn', { code: lineCode })}
            meta={joinFacts(
              t(`isolation.stage.${stage}`),
              format.dateTime(startedAt),
            )}
            onPress={() => open(id)}
          />
        ))}
      </Sheet>
    </>
  );
}

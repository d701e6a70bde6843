import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { useNewAlerts } from '../../../services/alerts';
import { AppText, IconButton } from '../../../shared/components';
import { corners, space, themedStyles } from '../../../theme';

interface AlertBellProps {
  onPress(): void;
}

const MOST_COUNTED = 99;

export function AlertBell({ onPress }: AlertBellProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const count = useNewAlerts().alerts.length;
  return (
    <View>
      <IconButton
        icon={count > 0 ? 'notifications' : 'notifications-outline'}
        label={count > 0 ? t('alerts.bell', { count }) : t('alerts.title')}
        onPress={onPress}
        testID="alert-bell"
      />
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <AppText ltr variant="micro" style={styles.count}>
            {count > MOST_COUNTED ? `${MOST_COUNTED}+` : count}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  badge: {
    position: 'absolute',
    top: space.xs,
    end: 2,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: corners.pill,
    backgroundColor: tones.danger.base,
    pointerEvents: 'none',
  },
  count: { color: tones.danger.onBase },
}));

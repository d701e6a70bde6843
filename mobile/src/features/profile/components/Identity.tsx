import type { User } from '@waterops/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { AppText, Badge } from '../../../shared/components';
import { corners, space, themedStyles } from '../../../theme';

interface IdentityProps {
  user: User;
}

// The non-joiner keeps two Arabic initials from running together into a word.
function initialsOf(fullName: string): string {
  return fullName
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map(word => [...word.replace(/^ال(?=.)/, '')][0])
    .join('\u200c')
    .toUpperCase();
}

export function Identity({ user }: IdentityProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.identity}>
      <View aria-hidden style={styles.avatar}>
        <AppText
          variant="title"
          centered
          allowFontScaling={false}
          style={styles.initials}
        >
          {initialsOf(user.fullName)}
        </AppText>
      </View>
      <View style={styles.text}>
        <AppText variant="subheading">{user.fullName}</AppText>
        <AppText ltr variant="caption" tone="muted" style={styles.email}>
          {user.email}
        </AppText>
        <Badge
          tone="brand"
          icon="shield-checkmark"
          label={t(`common.role.${user.role}`)}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingBottom: space.lg,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  avatar: {
    width: 64,
    height: 64,
    justifyContent: 'center',
    borderRadius: corners.pill,
    backgroundColor: tones.brand.base,
  },
  initials: { color: tones.brand.onBase },
  text: { flex: 1 },
  email: { marginBottom: space.xs },
}));

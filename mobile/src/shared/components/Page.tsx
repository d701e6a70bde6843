import { useNavigation, useNavigationState } from '@react-navigation/native';
import { useEffect } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../../i18n';
import { sizes, space, themedStyles } from '../../theme';
import { useKeyboardIsUp } from '../utils';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface PageProps {
  title: string;
  subtitle?: string;
  /** At the end of the header. */
  actions?: ReactNode;
  /** Fixed under the title, such as tabs or filters. */
  toolbar?: ReactNode;
  /** The bottom bar, which stays above the keyboard. */
  footer?: ReactNode;
  /** False for a body that fills the page itself: a `RecordList` or a map. */
  scroll?: boolean;
  /** The header spans a table's width. */
  wide?: boolean;
  children: ReactNode;
}

/** The centred column that keeps lines readable on a desk's screen. */
export const column = {
  width: '100%',
  maxWidth: sizes.contentWidth,
  alignSelf: 'center',
  paddingHorizontal: space.lg,
} as const;

export const wideColumn = { ...column, maxWidth: 1440 } as const;

/** With less room than this for the title, the actions move below it. */
const TITLE_WIDTH = 96;

/** A screen's frame. A pushed screen gets its back button by itself. */
export function Page({
  title,
  subtitle,
  actions,
  toolbar,
  footer,
  scroll = true,
  wide,
  children,
}: PageProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPushed = useNavigationState(state => state.type === 'stack');
  const { fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const keyboardIsUp = useKeyboardIsUp();
  const homeBar = {
    paddingBottom: isPushed && !keyboardIsUp ? insets.bottom : 0,
  };

  // For the browser's tab and history.
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <View style={[styles.page, !footer && homeBar]}>
      <View style={styles.header}>
        <View style={[styles.titleRow, wide && wideColumn]}>
          {isPushed && (
            <IconButton
              icon="arrow-back"
              variant="tinted"
              label={t('common.back')}
              onPress={() => navigation.goBack()}
            />
          )}
          <View style={[styles.titles, { flexBasis: TITLE_WIDTH * fontScale }]}>
            <AppText
              role="heading"
              aria-level={1}
              variant="heading"
              numberOfLines={3}
            >
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="caption" tone="muted" numberOfLines={2}>
                {subtitle}
              </AppText>
            ) : null}
          </View>
          {actions}
        </View>
        {toolbar ? (
          <View style={[styles.toolbar, wide && wideColumn]}>{toolbar}</View>
        ) : null}
      </View>
      {scroll ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.footer, homeBar]}>
          <View style={styles.footerContent}>{footer}</View>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  header: {
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  titleRow: {
    ...column,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: space.md,
    minHeight: 64,
    paddingVertical: space.sm,
  },
  titles: { flexGrow: 1 },
  toolbar: { ...column, gap: space.sm, paddingBottom: space.sm },
  content: { ...column, flexGrow: 1, gap: space.lg, paddingVertical: space.lg },
  footer: {
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
  footerContent: { ...column, gap: space.md, paddingVertical: space.md },
}));

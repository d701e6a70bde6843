import type { Report, ReportUpdate } from '@waterops/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { joinFacts, useTranslation } from '../../../i18n';
import type { Shown, Unsent } from '../../../services/database';
import {
  AppText,
  Panel,
  Section,
  UnsentBadge,
  WrapRow,
} from '../../../shared/components';
import { useFormat } from '../../../shared/utils';
import {
  corners,
  reportStatusTones,
  space,
  themedStyles,
  useTheme,
} from '../../../theme';
import type { Tone } from '../../../theme';
import { useNames } from '../hooks/useNames';
import { PhotoStrip } from './PhotoStrip';

interface TimelineProps {
  report: Report;
  /** Newest first. */
  updates: readonly Shown<ReportUpdate>[];
}

interface MomentProps {
  title: string;
  tone: Tone;
  authorId: string;
  createdAt: string;
  text?: string;
  photoIds?: readonly string[];
  unsent?: Unsent;
  isEarliest?: boolean;
}

export function Timeline({ report, updates }: TimelineProps): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const titleOf = ({
    statusChange,
    assigneeId,
    reopened,
  }: ReportUpdate): string => {
    if (assigneeId) {
      return t(reopened ? 'reports.detail.reopenedFor' : 'reports.assignedTo', {
        person: names.person(assigneeId),
      });
    }
    if (reopened) {
      return t('reports.detail.reopened');
    }
    return statusChange
      ? t(`common.reportStatus.${statusChange}`)
      : t('reports.detail.update');
  };
  return (
    <Section title={t('reports.detail.timeline')}>
      <Panel>
        <View role="list">
          {updates.map(update => (
            <Moment
              key={update.id}
              {...update}
              title={titleOf(update)}
              tone={
                update.statusChange
                  ? reportStatusTones[update.statusChange]
                  : 'neutral'
              }
            />
          ))}
          <Moment
            title={t('reports.detail.filed')}
            tone={reportStatusTones.new}
            authorId={report.createdBy}
            createdAt={report.createdAt}
            isEarliest
          />
        </View>
      </Panel>
    </Section>
  );
}

function Moment({
  title,
  tone,
  authorId,
  createdAt,
  text,
  photoIds = [],
  unsent = null,
  isEarliest,
}: MomentProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const format = useFormat();
  const names = useNames();
  return (
    <View role="listitem" style={styles.moment}>
      <View style={styles.rail}>
        <View style={[styles.dot, { backgroundColor: tones[tone].base }]} />
        {!isEarliest && <View style={styles.line} />}
      </View>
      <View style={[styles.text, !isEarliest && styles.spaced]}>
        <WrapRow>
          <AppText variant="strong" style={styles.title}>
            {title}
          </AppText>
          <UnsentBadge unsent={unsent} />
        </WrapRow>
        <AppText variant="caption" tone="muted">
          {joinFacts(format.dateTime(createdAt), names.person(authorId))}
        </AppText>
        {text ? <AppText selectable>{text}</AppText> : null}
        <PhotoStrip ids={photoIds} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  moment: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center', gap: 6, paddingTop: 6 },
  dot: { width: 12, height: 12, borderRadius: corners.pill },
  line: { flex: 1, width: 2, backgroundColor: colors.rule },
  text: { flex: 1 },
  title: { flexShrink: 1 },
  spaced: { paddingBottom: space.lg },
}));

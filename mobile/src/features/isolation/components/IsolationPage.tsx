import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../i18n';
import type { TracedIsolation } from '../../../services/isolation';
import {
  Dialog,
  IconButton,
  Page,
  PushButton,
} from '../../../shared/components';
import { useWideLayout } from '../../../shared/utils';
import { themedStyles } from '../../../theme';
import { CommandSheet } from '../../assets';
import { LocateButton, NetworkMap, useMyLocation } from '../../map';
import { isDue } from '../checklist';
import { useIsolation } from '../hooks/useIsolation';
import { useSectionView } from '../hooks/useSectionView';
import { EntryList } from './EntryList';

interface IsolationPageProps {
  traced: TracedIsolation;
}

const PANEL_WIDTH = 420;

export function IsolationPage({ traced }: IsolationPageProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const isWide = useWideLayout();
  const model = useIsolation(traced);
  const view = useSectionView(traced);
  const location = useMyLocation(view.showSectionWith);
  const { stage, lineCode } = traced.isolation;
  const { entries, done, total, leftOff } = model;
  const toVisit = useMemo(
    () =>
      entries
        .filter(entry => entry.group === 'valves' || isDue(entry))
        .map(({ asset }) => asset),
    [entries],
  );

  const map = (
    <NetworkMap
      focus={view.focus}
      overlay={view.overlay}
      selected={toVisit}
      fix={location.fix}
      // A phone's strip of map has no height for another button above the zoom.
      footer={
        <View style={styles.corner}>
          <LocateButton location={location} />
        </View>
      }
      controls={
        <IconButton
          variant="floating"
          icon="scan-outline"
          label={t('isolation.showSection')}
          onPress={view.showSection}
        />
      }
    />
  );
  return (
    <View style={styles.screen}>
      <View style={isWide ? styles.panel : styles.fill}>
        <Page
          scroll={false}
          title={
            total > 0
              ? t(`isolation.progress.${stage}`, { done, total })
              : t('isolation.title')
          }
          subtitle={t('isolation.burstOn', { code: lineCode })}
          actions={
            <PushButton
              variant="tinted"
              label={t('isolation.finish.action')}
              onPress={() => model.setFinishing(true)}
            />
          }
        >
          {!isWide && <View style={styles.strip}>{map}</View>}
          <EntryList traced={traced} model={model} onShow={view.showSpot} />
        </Page>
      </View>
      {isWide && map}
      <CommandSheet operation={model.operation} />
      <Dialog
        visible={model.isFinishing}
        icon={leftOff > 0 ? 'warning-outline' : 'checkmark-done'}
        tone={leftOff > 0 ? 'warning' : 'brand'}
        title={t('isolation.finish.title')}
        message={
          leftOff > 0
            ? t('isolation.finish.leftOff', { number: leftOff })
            : t('isolation.finish.message')
        }
        confirm={{ label: t('isolation.finish.action'), onPress: model.finish }}
        onClose={() => model.setFinishing(false)}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  screen: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  corner: { alignSelf: 'flex-start' },
  panel: { width: PANEL_WIDTH, borderEndWidth: 1, borderColor: colors.rule },
  strip: {
    height: '36%',
    minHeight: 200,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
}));

import { can } from '@waterops/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from '../../../i18n';
import {
  AppText,
  ButtonRow,
  Notice,
  Page,
  PushButton,
  Section,
} from '../../../shared/components';
import { ReportRow } from '../../reports';
import { useAssetDetail } from '../hooks/useAssetDetail';
import type { AssetRecords } from '../hooks/useAssetDetail';
import type { Operation } from '../hooks/useOperation';
import { AssetFacts } from './AssetFacts';
import { LockNotice, NotSentNotice, VerifyNotice } from './AssetNotices';
import { CommandBar } from './CommandBar';
import { RecentCommands } from './RecentCommands';
import { StatusCard } from './StatusCard';

interface AssetPageProps {
  records: AssetRecords;
  operation: Operation;
  /** Only a panel has one, and a panel has the map beside it already. */
  closeButton: ReactNode;
}

export function AssetPage({
  records,
  operation,
  closeButton,
}: AssetPageProps): ReactElement {
  const { t } = useTranslation();
  const detail = useAssetDetail(records);
  const { asset, openReports, commands } = records;
  const { user, actions, toVerify } = detail;
  const canOperate = actions.length > 0;

  return (
    <Page
      title={asset.code}
      subtitle={asset.name}
      actions={
        <>
          {detail.canEdit && (
            <PushButton
              variant="tinted"
              label={t('common.edit')}
              onPress={detail.edit}
            />
          )}
          {closeButton}
        </>
      }
      footer={
        canOperate && (
          <CommandBar
            user={user}
            asset={asset}
            actions={actions}
            onPress={action => operation.begin(asset, action)}
          />
        )
      }
    >
      {asset.retired && (
        <Notice
          tone="neutral"
          icon="archive"
          title={t('common.retired')}
          message={t('assets.retired')}
        />
      )}
      <StatusCard asset={asset} />
      {asset.unsent === 'failed' && <NotSentNotice />}
      {toVerify && (
        <VerifyNotice
          refused={toVerify}
          onConfirm={
            canOperate
              ? () => operation.verify(asset, toVerify.action)
              : undefined
          }
        />
      )}
      {asset.underMaintenance && (
        <LockNotice
          locksUserOut={canOperate && !can(user, 'operateUnderMaintenance')}
          holders={openReports}
        />
      )}
      {!asset.retired && (
        <ButtonRow>
          <PushButton
            grow
            variant="outline"
            icon="add"
            label={t('reports.newReport')}
            onPress={detail.newReport}
          />
          {!closeButton && (
            <PushButton
              grow
              variant="outline"
              icon="map-outline"
              label={t('assets.showOnMap')}
              onPress={detail.showOnMap}
            />
          )}
        </ButtonRow>
      )}
      <AssetFacts asset={asset} />
      <Section title={t('assets.openReports')}>
        {openReports.map(report => (
          <ReportRow key={report.id} report={report} />
        ))}
        {openReports.length === 0 && (
          <AppText tone="muted">{t('assets.noOpenReports')}</AppText>
        )}
        {records.hasMoreReports && (
          <AppText tone="muted">{t('assets.moreReports')}</AppText>
        )}
      </Section>
      <RecentCommands commands={commands} />
    </Page>
  );
}

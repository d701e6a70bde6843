import { can } from '@waterops/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from '../../../i18n';
import {
  AppText,
  Notice,
  Page,
  PushButton,
  Section,
} from '../../../shared/components';
import { ConditionNotice, RecentChecks } from '../../checks';
import type { Checking } from '../../checks';
import { AssetJobs } from '../../job-links';
import { ReportRow } from '../../reports';
import { useAssetDetail } from '../hooks/useAssetDetail';
import type { AssetRecords } from '../hooks/useAssetDetail';
import type { Operation } from '../hooks/useOperation';
import { useValveFacts } from '../hooks/useValveFacts';
import { AssetActions } from './AssetActions';
import { AssetFacts } from './AssetFacts';
import { LockNotice, NotSentNotice, VerifyNotice } from './AssetNotices';
import { CommandBar } from './CommandBar';
import { OtherColumns } from './OtherColumns';
import { RecentCommands } from './RecentCommands';
import { StatusCard } from './StatusCard';

interface AssetPageProps {
  records: AssetRecords;
  operation: Operation;
  checking: Checking;
  /** Only a panel has one, and a panel has the map beside it already. */
  closeButton: ReactNode;
}

export function AssetPage({
  records,
  operation,
  checking,
  closeButton,
}: AssetPageProps): ReactElement {
  const { t } = useTranslation();
  const detail = useAssetDetail(records);
  const facts = useValveFacts();
  const { asset, openReports, commands, checks } = records;
  const { user, actions, toVerify, overtaken } = detail;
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
      <AppText testID="asset-summary" variant="subheading">
        {facts.whole(asset)}
      </AppText>
      <StatusCard asset={asset} />
      {(overtaken || asset.unsent === 'failed') && (
        <NotSentNotice overtaken={overtaken} />
      )}
      {toVerify && (
        <VerifyNotice
          asset={asset}
          refused={toVerify}
          onConfirm={() => operation.verify(asset, toVerify.action)}
        />
      )}
      <AssetJobs assetId={asset.id} />
      <ConditionNotice asset={asset} />
      {asset.underMaintenance && (
        <LockNotice
          locksUserOut={canOperate && !can(user, 'operateUnderMaintenance')}
          holders={openReports}
        />
      )}
      {!asset.retired && (
        <AssetActions
          asset={asset}
          onNewReport={detail.newReport}
          onCheck={() => checking.begin(asset)}
          onShowOnMap={closeButton ? undefined : detail.showOnMap}
        />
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
      {(asset.type === 'valve' || checks.length > 0) && (
        <RecentChecks checks={checks} />
      )}
      <RecentCommands commands={commands} />
      <OtherColumns attributes={asset.attributes} />
    </Page>
  );
}

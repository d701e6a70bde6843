import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { useTranslation } from '../../../i18n';
import { answerOnly } from '../../../services/state';
import { IconButton, Page, RecordFallback } from '../../../shared/components';
import { CheckSheet, useChecking } from '../../checks';
import type { Checking } from '../../checks';
import { useOperation } from '../hooks/useOperation';
import type { Operation } from '../hooks/useOperation';
import { useAssetDetailQuery } from '../queries';
import { AssetPage } from './AssetPage';
import { CommandSheet } from './CommandSheet';

interface AssetDetailPanelProps {
  /** Without one, the panel is away. */
  assetId: string | undefined;
  style: StyleProp<ViewStyle>;
  /** Absent when it is the whole screen, which has Back instead. */
  onClose?(): void;
}

interface ContentProps extends Pick<AssetDetailPanelProps, 'onClose'> {
  assetId: string;
  operation: Operation;
  checking: Checking;
}

/** The sheets outlive the asset's page, so that Back or a turned tablet drops no typed note. */
export function AssetDetailPanel({
  assetId,
  style,
  onClose,
}: AssetDetailPanelProps): ReactElement {
  const operation = useOperation();
  const checking = useChecking();
  return (
    <>
      {assetId ? (
        <View key={assetId} style={style}>
          <Content
            assetId={assetId}
            operation={operation}
            checking={checking}
            onClose={onClose}
          />
        </View>
      ) : null}
      <CommandSheet operation={operation} />
      <CheckSheet checking={checking} />
    </>
  );
}

function Content({ assetId, onClose, ...sheets }: ContentProps): ReactElement {
  const { t } = useTranslation();
  const query = useAssetDetailQuery(assetId, { selectFromResult: answerOnly });
  const closeButton = onClose && (
    <IconButton icon="close" label={t('assets.closePanel')} onPress={onClose} />
  );
  return query.currentData ? (
    <AssetPage
      records={query.currentData}
      closeButton={closeButton}
      {...sheets}
    />
  ) : (
    <Page title={t('assets.title')} actions={closeButton}>
      <RecordFallback query={query} missing={t('assets.missing')} />
    </Page>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import {
  FactRow,
  LanguageSwitch,
  ListRow,
  Page,
  Panel,
  PushButton,
  Section,
} from '../../../shared/components';
import { useFormat } from '../../../shared/utils';
import { ChecksLink } from '../../checks';
import { Identity } from '../components/Identity';
import { SignOutDialog } from '../components/SignOutDialog';
import { useAccount } from '../hooks/useAccount';

export function AccountScreen(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const account = useAccount();
  const [isAsking, setAsking] = useState(false);
  if (!account) {
    return null;
  }
  const { user, zones, lastSyncAt, queueLength, signOut } = account;

  return (
    <Page title={t('profile.title')}>
      <Panel>
        <Identity user={user} />
        <FactRow
          icon="location-outline"
          label={t('profile.zones')}
          value={zones}
        />
        <FactRow
          icon="sync-outline"
          label={t('profile.lastSync')}
          value={
            lastSyncAt ? format.dateTime(lastSyncAt) : t('profile.neverSynced')
          }
        />
      </Panel>
      <Panel flush>
        <ListRow
          bare
          icon="cloud-upload-outline"
          title={t('queue.title')}
          meta={
            queueLength > 0
              ? t('profile.inQueue', { count: queueLength })
              : t('queue.empty.title')
          }
          onPress={() => navigation.navigate('SyncQueue')}
        />
        <ListRow
          bare
          icon="download-outline"
          title={t('profile.offlineMaps')}
          meta={t('profile.offlineMapsHint')}
          onPress={() => navigation.navigate('OfflineMaps')}
        />
        <ChecksLink />
        <ListRow
          bare
          icon="key-outline"
          title={t('auth.change.title')}
          onPress={() => navigation.navigate('Password')}
        />
      </Panel>
      <Section title={t('common.language.label')}>
        <LanguageSwitch />
      </Section>
      <PushButton
        variant="tinted"
        tone="danger"
        icon="log-out-outline"
        label={t('profile.signOut')}
        onPress={() => setAsking(true)}
      />
      <SignOutDialog
        visible={isAsking}
        onClose={() => setAsking(false)}
        onConfirm={() => {
          setAsking(false);
          signOut();
        }}
      />
    </Page>
  );
}

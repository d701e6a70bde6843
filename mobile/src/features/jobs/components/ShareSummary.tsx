import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { otherApps } from '../../../services/device';
import {
  AppText,
  ButtonRow,
  Notice,
  PushButton,
  Sheet,
} from '../../../shared/components';
import { useSummaryText } from '../hooks/useSummaryText';
import type { Outage } from '../hooks/useSummaryText';

export function ShareSummary(outage: Outage): ReactElement {
  const { t } = useTranslation();
  const text = useSummaryText(outage);
  const [state, setState] = useState<'open' | 'copied' | 'failed'>();
  const { share, copy } = otherApps;
  const fail = (): void => setState('failed');
  const footer = (
    <>
      {(state === 'copied' || state === 'failed') && (
        <Notice
          tone={state === 'copied' ? 'success' : 'danger'}
          message={t(`jobs.summary.${state}`)}
        />
      )}
      <ButtonRow>
        <PushButton
          grow
          variant="outline"
          label={t('jobs.summary.copy')}
          onPress={() => copy(text).then(() => setState('copied'), fail)}
        />
        {share && (
          <PushButton
            grow
            label={t('jobs.summary.share')}
            onPress={() => share(text).catch(fail)}
          />
        )}
      </ButtonRow>
    </>
  );
  return (
    <>
      <PushButton
        variant="tinted"
        icon="share-outline"
        label={t('jobs.summary.action')}
        busy={outage.dry.outcome === 'pending'}
        onPress={() => setState('open')}
      />
      <Sheet
        visible={state !== undefined}
        title={t('jobs.summary.action')}
        footer={footer}
        onClose={() => setState(undefined)}
      >
        <AppText selectable>{text}</AppText>
      </Sheet>
    </>
  );
}

import { actionTo, statusesOf } from '@waterops/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { joinFacts, useTranslation } from '../../../i18n';
import {
  assetIcons,
  Chip,
  IconButton,
  ListRow,
  Panel,
  statusIcons,
  WrapRow,
} from '../../../shared/components';
import { space, statusTones } from '../../../theme';
import type { ListedStep } from '../hooks/useListedSteps';
import type { ListForm } from '../hooks/useListForm';

interface StepFieldProps {
  step: ListedStep;
  steps: ListForm['steps'];
}

export function StepField({ step, steps }: StepFieldProps): ReactElement {
  const { t } = useTranslation();
  const { asset, assetId, place } = step;
  const { code } = asset;
  const statuses = statusesOf(asset.type).filter(
    status => status !== 'unknown',
  );
  return (
    <Panel flush testID="list-step">
      <ListRow
        bare
        icon={assetIcons[asset.type]}
        tone={statusTones[step.status]}
        title={joinFacts(String(place + 1), code)}
        meta={asset.name}
        trailing={
          <IconButton
            icon="trash-outline"
            label={t('jobs.lists.remove', { code })}
            onPress={() => steps.remove(place)}
          />
        }
      />
      <WrapRow style={styles.controls}>
        <WrapRow
          role="radiogroup"
          aria-label={t('jobs.lists.target', { code })}
          style={styles.choices}
        >
          {statuses.map(status => (
            <Chip
              key={status}
              role="radio"
              icon={statusIcons[status]}
              label={t(`common.action.${actionTo[status]}`)}
              selected={status === step.status}
              onPress={() => steps.update(place, { assetId, status })}
            />
          ))}
        </WrapRow>
        <IconButton
          icon="arrow-up"
          label={t('jobs.lists.up', { code })}
          disabled={place === 0}
          onPress={() => steps.swap(place, place - 1)}
        />
        <IconButton
          icon="arrow-down"
          label={t('jobs.lists.down', { code })}
          disabled={place === steps.fields.length - 1}
          onPress={() => steps.swap(place, place + 1)}
        />
      </WrapRow>
    </Panel>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.md },
  choices: { flexGrow: 1 },
});

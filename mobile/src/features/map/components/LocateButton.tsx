import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { IconButton } from '../../../shared/components';
import type { MyLocation } from '../hooks/useMyLocation';

interface LocateButtonProps {
  location: MyLocation;
}

export function LocateButton({
  location,
}: LocateButtonProps): ReactElement | null {
  const { t } = useTranslation();
  return location.isOffered ? (
    <IconButton
      variant="floating"
      tone="brand"
      icon="locate"
      label={t('map.myLocation')}
      disabled={location.isLocating}
      onPress={location.locate}
    />
  ) : null;
}

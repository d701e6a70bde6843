import type { Point } from '@waterops/domain';
import { useEffect, useState } from 'react';
import { useTranslation } from '../../../i18n';
import { foreground, locator } from '../../../services/device';
import type { Fix } from '../../../services/map';
import { useToast } from '../../../shared/components';

export interface MyLocation {
  isOffered: boolean;
  isLocating: boolean;
  fix: Fix | undefined;
  locate(): Promise<void>;
}

export function useMyLocation(onFound: (point: Point) => void): MyLocation {
  const { t } = useTranslation();
  const toast = useToast();
  const [isOffered, setOffered] = useState(false);
  const [isLocating, setLocating] = useState(false);
  const [fix, setFix] = useState<Fix>();

  useEffect(() => {
    const check = async (): Promise<void> =>
      setOffered(!(await locator.isDenied()));
    void check();
    // The permission is changed in the system's settings, away from the app.
    return foreground.subscribe(check);
  }, []);

  const locate = async (): Promise<void> => {
    setLocating(true);
    const outcome = await locator.locate();
    setLocating(false);
    if (outcome.status === 'found') {
      setFix(outcome);
      onFound(outcome.point);
    } else if (outcome.status === 'denied') {
      setOffered(false);
      toast(t('map.locationDenied'));
    } else {
      toast(t('map.locationUnavailable'), 'warning');
    }
  };
  return { isOffered, isLocating, fix, locate };
}

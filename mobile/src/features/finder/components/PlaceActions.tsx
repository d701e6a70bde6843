import { useState } from 'react';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { useTranslation } from '../../../i18n';
import { otherApps } from '../../../services/device';
import { ButtonRow, Notice, PushButton } from '../../../shared/components';
import { mapsAppUrl, plainCoordinates, sharedText } from '../place';
import type { Place } from '../place';

type Action = 'directions' | 'copy' | 'share';

export function PlaceActions({ place }: { place: Place }): ReactElement {
  const { t } = useTranslation();
  const { copy, share, hasAppleMaps } = otherApps;
  const [last, setLast] = useState<{ done?: Action; failed?: Action }>({});
  const follow = (action: Action, work: Promise<unknown>): Promise<void> =>
    work.then(
      () => setLast({ done: action }),
      () => setLast({ failed: action }),
    );
  const isCopied = last.done === 'copy';

  return (
    <>
      {last.failed && (
        <Notice tone="danger" message={t(`finder.failed.${last.failed}`)} />
      )}
      <ButtonRow>
        <PushButton
          grow
          variant="outline"
          icon={isCopied ? 'checkmark' : 'copy-outline'}
          label={t(isCopied ? 'finder.copied' : 'finder.copy')}
          onPress={() => follow('copy', copy(plainCoordinates(place)))}
        />
        {share && (
          <PushButton
            grow
            variant="outline"
            icon="share-outline"
            label={t('finder.share')}
            onPress={() => follow('share', share(sharedText(place)))}
          />
        )}
        <PushButton
          grow
          icon="navigate-outline"
          label={t('finder.directions')}
          onPress={() =>
            follow(
              'directions',
              Linking.openURL(mapsAppUrl(place, hasAppleMaps)),
            )
          }
        />
      </ButtonRow>
    </>
  );
}

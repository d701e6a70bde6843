import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { FactRow, PushButton, Sheet } from '../../../shared/components';
import { useFormat } from '../../../shared/utils';
import type { Place } from '../place';
import { PlaceActions } from './PlaceActions';
import { WayThere } from './WayThere';

interface FindItProps {
  asset: Place;
  /** Takes an equal share of a `ButtonRow`. */
  grow?: boolean;
}

/** A button, and the sheet that leads a crew over the last metres. The GPS runs only while it is open. */
export function FindIt({ asset, grow }: FindItProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <PushButton
        grow={grow}
        variant="tinted"
        icon="compass-outline"
        label={t('finder.open')}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={t('finder.title', { code: asset.code })}
        subtitle={asset.name}
        onClose={() => setOpen(false)}
        footer={<PlaceActions place={asset} />}
      >
        <WayThere target={asset} />
        {asset.locationNote ? (
          <FactRow
            icon="flag-outline"
            label={t('finder.locationNote')}
            value={asset.locationNote}
          />
        ) : null}
        <FactRow
          icon="location-outline"
          label={t('finder.coordinates')}
          value={format.coordinates(asset)}
        />
      </Sheet>
    </>
  );
}

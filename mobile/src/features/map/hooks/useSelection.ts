import { skipToken } from '@reduxjs/toolkit/query';
import { encodePoints } from '@waterops/domain';
import type { Asset, Point } from '@waterops/domain';
import { useMemo } from 'react';
import type { Shown } from '../../../services/database';
import type { DrawnLine } from '../../../services/database/map';
import { answerOnly, useAssetQuery } from '../../../services/state';
import type { TabRoutes } from '../../../shared/routes';
import { useMapLineQuery } from '../queries';

export interface Selection {
  asset: Shown<Asset> | undefined;
  line: DrawnLine | undefined;
  place: Point | undefined;
}

/** What the map's address names, if it is in service and on the earth. */
export function useSelection({
  assetId,
  lineId,
  lat = NaN,
  lng = NaN,
}: TabRoutes['Map'] = {}): Selection {
  const { currentData: asset } = useAssetQuery(assetId ?? skipToken, {
    selectFromResult: answerOnly,
  });
  const { currentData: line } = useMapLineQuery(lineId ?? skipToken);
  return {
    asset: asset && !asset.retired ? asset : undefined,
    line: useMemo(
      () =>
        line && !line.retired
          ? { ...line, points: encodePoints(line.points) }
          : undefined,
      [line],
    ),
    place: useMemo(
      () =>
        Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : undefined,
      [lat, lng],
    ),
  };
}

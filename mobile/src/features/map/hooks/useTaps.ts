import { useNavigation } from '@react-navigation/native';
import {
  boundsAround,
  can,
  coversZone,
  decodePoints,
  nearestPointOnLine,
} from '@waterops/domain';
import type { Bbox, Point } from '@waterops/domain';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import type { DrawnLine, Marker } from '../../../services/database/map';
import { startIsolation } from '../../../services/isolation';
import type { Hits } from '../../../services/map';
import { selectUser } from '../../../services/session';
import { useAppSelector } from '../../../services/state';
import { useIsolationSave } from './useIsolationSave';

export interface Taps {
  isSheetOpen: boolean;
  /** What the sheet shows: one line, or else everything that the tap reached. */
  line: DrawnLine | undefined;
  hits: Hits | undefined;
  tap(point: Point, hits: Hits): void;
  chooseAsset(asset: Pick<Marker, 'id' | 'lat' | 'lng'>): void;
  chooseLine(line: DrawnLine): void;
  /** Present when the user may edit the line in the sheet. */
  editLine?(): void;
  /** Starts an isolation where the line in the sheet was tapped. */
  isolateLine(): void;
  closeSheet(): void;
}

/** From afar a thumb covers a whole quarter, and a closer look helps more than a list. */
const MOST_LINES_IN_OVERVIEW = 3;
const NEIGHBOURHOOD_METRES = 300;

/** Decides what a tap on the map opens. */
export function useTaps(
  openAsset: Taps['chooseAsset'],
  zoomInOn: (bounds: Bbox) => void,
): Taps {
  const navigation = useNavigation();
  const user = useAppSelector(selectUser);
  // The content outlives the sheet, which still shows it while sliding away.
  const [content, setContent] = useState<{ hits?: Hits; line?: DrawnLine }>({});
  const [isSheetOpen, setSheetOpen] = useState(false);
  const tapped = useRef<Point>(undefined);
  const save = useIsolationSave();
  const { hits, line } = content;

  const closeSheet = (): void => setSheetOpen(false);
  const show = (next: typeof content): void => {
    setContent(next);
    setSheetOpen(true);
  };

  const tap = (point: Point, reached: Hits): void => {
    const { assets, lines, cluster } = reached;
    Keyboard.dismiss();
    tapped.current = point;
    if (cluster) {
      zoomInOn(cluster.bounds);
    } else if (reached.isOverview && lines.length > MOST_LINES_IN_OVERVIEW) {
      zoomInOn(boundsAround(point, NEIGHBOURHOOD_METRES));
    } else if (assets.length === 0 && lines.length === 1) {
      show({ line: lines[0] });
    } else if (assets.length + lines.length > 1) {
      show({ hits: reached });
    }
  };

  const isolateLine = async (): Promise<void> => {
    // Taking the point keeps a second press from starting a second isolation.
    const point = tapped.current;
    tapped.current = undefined;
    closeSheet();
    if (line && point) {
      const at = nearestPointOnLine(decodePoints(line.points), point);
      const isolationId = await save(
        startIsolation({ lineId: line.id, lineCode: line.code, at }),
      );
      if (isolationId) {
        navigation.navigate('Isolation', { isolationId });
      }
    }
  };

  const mayEdit =
    line && user && can(user, 'editNetwork') && coversZone(user, line.zoneId);
  return {
    isSheetOpen,
    line,
    hits,
    tap,
    isolateLine,
    closeSheet,
    chooseLine: chosen => show({ line: chosen }),
    chooseAsset: asset => {
      Keyboard.dismiss();
      closeSheet();
      openAsset(asset);
    },
    editLine: mayEdit
      ? () => {
          closeSheet();
          navigation.navigate('AssetForm', {
            target: 'waterLine',
            id: line.id,
          });
        }
      : undefined,
  };
}

import { useNavigation } from '@react-navigation/native';
import {
  boundsAround,
  can,
  coversZone,
  decodePoints,
  lengthInMetres,
  nearestPointOnLine,
  rulerAt,
  toPoint,
  toPosition,
} from '@waterops/domain';
import type { Bbox, Point } from '@waterops/domain';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useTranslation } from '../../../i18n';
import type { DrawnLine, Marker } from '../../../services/database/map';
import type { Hits, Pin } from '../../../services/map';
import { selectUser } from '../../../services/session';
import { useAppSelector } from '../../../services/state';
import type { LineAction, MapAddOn } from '../addOns';

/** What the sheet shows: one line, or else everything that the tap reached. */
interface Content {
  line?: DrawnLine;
  hits?: Hits;
  /** Where the tap was. With a line it lies on the line, and is absent if the line was only searched for. */
  at?: Point;
  isAtMiddle?: boolean;
}

export interface Taps extends Content {
  isSheetOpen: boolean;
  lineActions: LineAction[];
  tap(point: Point, hits: Hits): void;
  chooseAsset(asset: Pick<Marker, 'id' | 'lat' | 'lng'>): void;
  chooseLine(line: DrawnLine, near: Point | undefined): void;
  /** For a device that draws no map to tap. */
  chooseMiddleOf(line: DrawnLine): void;
  choosePin(pin: Pin): void;
  closeSheet(): void;
}

/** From afar a thumb covers a whole quarter, and a closer look helps more than a list. */
const MOST_LINES_IN_OVERVIEW = 3;
const NEIGHBOURHOOD_METRES = 300;

/** Decides what a tap on the map opens. */
export function useTaps(
  addOns: readonly MapAddOn[],
  openAsset: Taps['chooseAsset'],
  zoomInOn: (bounds: Bbox) => void,
): Taps {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useAppSelector(selectUser);
  // The content outlives the sheet, which still shows it while sliding away.
  const [content, setContent] = useState<Content>({});
  const [isSheetOpen, setSheetOpen] = useState(false);
  const actedOn = useRef<Content>(undefined);
  const { line, at } = content;

  const closeSheet = (): void => setSheetOpen(false);
  const show = (next: Content): void => {
    setContent(next);
    setSheetOpen(true);
  };
  const chooseLine: Taps['chooseLine'] = (chosen, near) =>
    show({
      line: chosen,
      at: near && nearestPointOnLine(decodePoints(chosen.points), near),
    });

  const tap = (point: Point, hits: Hits): void => {
    const { assets, pins, lines, cluster, isOverview, hasDots } = hits;
    const isCrowded =
      lines.length === 0
        ? hasDots
        : isOverview && lines.length > MOST_LINES_IN_OVERVIEW;
    Keyboard.dismiss();
    if (cluster) {
      zoomInOn(cluster.bounds);
    } else if (assets.length === 0 && pins.length === 1) {
      pins[0].open();
    } else if (assets.length + pins.length > 0) {
      show({ hits: isOverview ? { ...hits, lines: [] } : hits, at: point });
    } else if (isCrowded) {
      zoomInOn(boundsAround(point, NEIGHBOURHOOD_METRES));
    } else if (lines.length === 1) {
      chooseLine(lines[0], point);
    } else if (lines.length > 1) {
      show({ hits, at: point });
    }
  };

  const actions =
    line && at
      ? addOns.flatMap(addOn => addOn.lineActions?.({ line, at }) ?? [])
      : [];
  if (
    line &&
    user &&
    can(user, 'editNetwork') &&
    coversZone(user, line.zoneId)
  ) {
    actions.unshift({
      label: t('common.edit'),
      icon: 'create-outline',
      onPress: () =>
        navigation.navigate('AssetForm', { target: 'waterLine', id: line.id }),
    });
  }

  return {
    ...content,
    isSheetOpen,
    tap,
    closeSheet,
    chooseLine,
    chooseMiddleOf: chosen => {
      const points = decodePoints(chosen.points);
      const middle = rulerAt(points[0]).along(
        points.map(toPosition),
        lengthInMetres(points) / 2,
      );
      show({ line: chosen, at: toPoint(middle), isAtMiddle: true });
    },
    chooseAsset: asset => {
      Keyboard.dismiss();
      closeSheet();
      openAsset(asset);
    },
    choosePin: pin => {
      closeSheet();
      pin.open();
    },
    lineActions: actions
      .sort((a, b) => Number(a.isMain ?? false) - Number(b.isMain ?? false))
      .map(action => ({
        ...action,
        onPress: () => {
          // The buttons can be pressed again while the sheet slides away.
          if (actedOn.current !== content) {
            actedOn.current = content;
            closeSheet();
            action.onPress();
          }
        },
      })),
  };
}

import type { Point } from '@waterops/domain';
import type { ReactNode } from 'react';
import type { DrawnLine } from '../../services/database/map';
import type { Overlay, Pin } from '../../services/map';
import type { IconName } from '../../shared/components';

export type { Pin };

export interface LineSpot {
  line: DrawnLine;
  /** The point of the line nearest to the tap. */
  at: Point;
}

export interface LineAction {
  label: string;
  icon: IconName;
  isMain?: boolean;
  onPress(): void;
}

/** What another feature puts on the Map screen. A new `pins` or `overlay` is drawn again, so memoise them. */
export interface MapAddOn {
  pins?: readonly Pin[];
  overlay?: Overlay;
  /** The buttons on a line's sheet, which closes before one acts. */
  lineActions?(spot: LineSpot): LineAction[];
  /** A button in the header of Now. */
  nowAction?: LineAction;
  /** Floats over the map's bottom edge. */
  footer?: ReactNode;
}

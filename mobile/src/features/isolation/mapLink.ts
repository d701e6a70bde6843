import type { Point } from '@waterops/domain';
import { createContext } from 'react';
import type { ComponentRef } from 'react';
import type { View } from 'react-native';

export type RowView = ComponentRef<typeof View>;

/** What ties a list to the map beside it. */
export interface MapLink {
  /** By asset id, so that a tap on the map can scroll to one. */
  rows: Map<string, RowView | null>;
  /** The asset that was last tapped on the map. */
  foundId: string | undefined;
  show(spot: Point): void;
}

export const MapLinkContext = createContext<MapLink | undefined>(undefined);

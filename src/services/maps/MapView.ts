import type {ComponentType} from 'react';
import type {Coordinates} from '../../model/schedule';

export interface MapViewProps {
  /** The position of the marker, on which the map opens. */
  coordinates: Coordinates;
  markerTitle: string;
  markerColor: string;
  isDark: boolean;
  /** Called when the tiles are drawn. Google Maps reports no failure, so callers need a timeout. */
  onLoad: () => void;
}

/** Fills its parent. */
export type MapView = ComponentType<MapViewProps>;

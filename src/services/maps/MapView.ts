import type {ComponentType} from 'react';
import type {Coordinates} from '../../model/schedule';

export interface MapViewProps {
  coordinates: Coordinates;
}

export type MapView = ComponentType<MapViewProps>;

import type {ReactNode} from 'react';
import {Screen} from '../../components';

export function PauseTrackingScreen(): ReactNode {
  return <Screen title="PauseTracking">{null}</Screen>;
}

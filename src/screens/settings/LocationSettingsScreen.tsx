import type {ReactNode} from 'react';
import {Screen} from '../../components';

export function LocationSettingsScreen(): ReactNode {
  return <Screen title="LocationSettings">{null}</Screen>;
}

import type {ReactNode} from 'react';
import {Screen} from '../../components';

export function QiblaScreen(): ReactNode {
  return <Screen title="Qibla">{null}</Screen>;
}

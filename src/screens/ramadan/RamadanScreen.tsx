import type {ReactNode} from 'react';
import {Screen} from '../../components';

export function RamadanScreen(): ReactNode {
  return <Screen title="Ramadan">{null}</Screen>;
}

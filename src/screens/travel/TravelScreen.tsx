import type {ReactNode} from 'react';
import {Screen} from '../../components';

export function TravelScreen(): ReactNode {
  return <Screen title="Travel">{null}</Screen>;
}

import type {ReactNode} from 'react';
import {Screen} from '../../components';

export function PaywallScreen(): ReactNode {
  return <Screen title="Paywall">{null}</Screen>;
}

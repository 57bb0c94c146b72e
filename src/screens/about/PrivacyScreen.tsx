import type {ReactNode} from 'react';
import {Screen} from '../../components';

export function PrivacyScreen(): ReactNode {
  return <Screen title="Privacy">{null}</Screen>;
}

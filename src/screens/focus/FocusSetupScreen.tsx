import type {ReactNode} from 'react';
import {Screen} from '../../components';

export function FocusSetupScreen(): ReactNode {
  return <Screen title="FocusSetup">{null}</Screen>;
}

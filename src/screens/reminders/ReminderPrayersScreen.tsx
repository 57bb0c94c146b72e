import type {ReactNode} from 'react';
import {Screen} from '../../components';

export function ReminderPrayersScreen(): ReactNode {
  return <Screen title="ReminderPrayers">{null}</Screen>;
}

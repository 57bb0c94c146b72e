import type {ReactNode} from 'react';
import type {TodayProps} from '../shared/todayProps';

export function RamadanTodayCard(_props: TodayProps): ReactNode {
  return null;
}

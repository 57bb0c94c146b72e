import type {ReactNode} from 'react';
import type {TodayProps} from '../shared/todayProps';

export function TimeZoneChangeBanner(_props: TodayProps): ReactNode {
  return null;
}

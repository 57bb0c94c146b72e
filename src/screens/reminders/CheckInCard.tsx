import type {ReactNode} from 'react';
import type {PrayerKey, PrayerLog} from '../../model/logging/prayerLog';
import type {TodayProps} from '../shared/todayProps';

interface CheckInCardProps extends TodayProps {
  logs: readonly PrayerLog[];
  onLog: (key: PrayerKey) => void;
}

export function CheckInCard(_props: CheckInCardProps): ReactNode {
  return null;
}

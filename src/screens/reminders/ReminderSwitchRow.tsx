import type {LucideIcon} from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Users from 'lucide-react-native/icons/users';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SwitchRow} from '../../components';
import {useReminderSetting} from '../../hooks/reminders/useReminderSetting';
import type {PrayerReminderKind} from '../../model/reminders/reminderEvent';

interface ReminderSwitchRowProps {
  kind: PrayerReminderKind;
  subtitle?: string;
}

const KIND_ICONS: Record<PrayerReminderKind, LucideIcon> = {
  adhan: Bell,
  iqama: Users,
  checkIn: CircleCheck,
};

export function ReminderSwitchRow({
  kind,
  subtitle,
}: ReminderSwitchRowProps): ReactNode {
  const {t} = useTranslation();
  const {isOn, setIsOn} = useReminderSetting(kind);
  return (
    <SwitchRow
      icon={KIND_ICONS[kind]}
      title={t(`reminders.${kind}.name`)}
      subtitle={subtitle}
      isOn={isOn}
      onChange={setIsOn}
    />
  );
}

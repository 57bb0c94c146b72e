import Smartphone from 'lucide-react-native/icons/smartphone';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Box, Card, Divider, Row, SwitchRow, ToggleChip} from '../../components';
import {useCheckInCardSetting} from '../../hooks/reminders/useCheckInCardSetting';
import {useReminderSetting} from '../../hooks/reminders/useReminderSetting';
import {useFormatter} from '../../hooks/useFormatter';
import {CHECK_IN_DELAY_MINUTES} from '../../model/reminders/checkIn';
import type {PrayerReminderKind} from '../../model/reminders/reminderEvent';
import {PRAYERS} from '../../model/schedule';
import {useIsNarrowLayout} from '../../theme';
import {PRAYER_ICONS} from '../shared/prayerIcons';
import {ReminderSwitchRow} from './ReminderSwitchRow';

interface ReminderPrayersCardProps {
  kind: PrayerReminderKind;
}

export function ReminderPrayersCard({
  kind,
}: ReminderPrayersCardProps): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {isOn} = useReminderSetting(kind);
  const checkInCard = useCheckInCardSetting();
  const hasCardSwitch = kind === 'checkIn' && checkInCard.hasOwnSwitch;
  return (
    <Card padding="none" paddingVertical="xs">
      <Box paddingHorizontal="lg">
        <ReminderSwitchRow
          kind={kind}
          subtitle={t(`reminders.${kind}.description`, {
            duration: formatter.formatMinutes(CHECK_IN_DELAY_MINUTES),
          })}
        />
        {hasCardSwitch && (
          <>
            <Divider />
            <SwitchRow
              icon={Smartphone}
              title={t('reminders.checkIn.cardTitle')}
              subtitle={t('reminders.checkIn.cardSubtitle')}
              isOn={checkInCard.isOn}
              onChange={checkInCard.setIsOn}
            />
          </>
        )}
      </Box>
      {(hasCardSwitch ? checkInCard.isOn : isOn) && <PrayerChips kind={kind} />}
    </Card>
  );
}

function PrayerChips({kind}: ReminderPrayersCardProps): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {prayers, togglePrayer} = useReminderSetting(kind);
  const minChipWidth = useIsNarrowLayout() ? '30%' : '17%';
  return (
    <Row
      flexWrap="wrap"
      gap="xs"
      paddingHorizontal="md"
      paddingTop="xs"
      paddingBottom="sm">
      {PRAYERS.map(prayer => (
        <Box key={prayer} flexGrow={1} minWidth={minChipWidth}>
          <ToggleChip
            label={formatter.formatPrayerName(prayer)}
            accessibilityLabel={formatter.formatList([
              formatter.formatPrayerName(prayer),
              t(`reminders.${kind}.name`),
            ])}
            icon={PRAYER_ICONS[prayer]}
            isSelected={prayers.includes(prayer)}
            onPress={() => togglePrayer(prayer)}
          />
        </Box>
      ))}
    </Row>
  );
}

import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Card, ListRow} from '../../components';
import {useFormatter} from '../../hooks/useFormatter';
import type {PrayerOccurrence} from '../../model/schedule';
import {PRAYER_ICONS} from '../shared/prayerIcons';

interface LastNightIshaCardProps {
  occurrence: PrayerOccurrence;
  timeZone: string;
  onLog: () => void;
}

export function LastNightIshaCard({
  occurrence,
  timeZone,
  onLog,
}: LastNightIshaCardProps): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  return (
    <Card paddingVertical="xs">
      <ListRow
        icon={PRAYER_ICONS.isha}
        title={t('today.lastNightIsha')}
        subtitle={formatter.formatList([
          formatter.formatDate(occurrence.date),
          formatter.formatTime(occurrence.startsAt, timeZone),
        ])}
        trailing={
          <Button
            label={t('today.logAction')}
            accessibilityLabel={t('today.logLastNightIsha')}
            isCompact
            onPress={onLog}
          />
        }
      />
    </Card>
  );
}

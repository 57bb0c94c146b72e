import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Box, Logo, Row, Text} from '../../components';
import {useConfiguration} from '../../hooks/useConfiguration';
import {useNow} from '../../hooks/useNow';
import {getLocalDate} from '../../model/calendar/timeZone';
import {getSkyState} from '../../model/sky/skyState';
import {FocusChip} from '../focus/FocusChip';
import {PauseBanner} from '../progress/PauseBanner';
import {RamadanTodayCard} from '../ramadan/RamadanTodayCard';
import {TimeZoneChangeBanner} from '../settings/TimeZoneChangeBanner';
import {NoLocationCard} from '../shared/NoLocationCard';
import {NextPrayerHeader} from './NextPrayerHeader';
import {PrayerLogging} from './PrayerLogging';
import {Shortcuts} from './Shortcuts';
import {SkyLayout} from './SkyLayout';

export function TodayTab(): ReactNode {
  const {calculation} = useConfiguration();
  const now = useNow();
  if (calculation === null) {
    return <TodayWithoutLocation />;
  }

  const today = getLocalDate(now, calculation.location.timeZone);
  const todayProps = {calculation, now, today};
  return (
    <SkyLayout
      sky={getSkyState(now, calculation)}
      header={<NextPrayerHeader {...todayProps} />}>
      <TimeZoneChangeBanner {...todayProps} />
      <PauseBanner {...todayProps} />
      <RamadanTodayCard {...todayProps} />
      <PrayerLogging {...todayProps} />
      <Shortcuts />
    </SkyLayout>
  );
}

function TodayWithoutLocation(): ReactNode {
  const {t} = useTranslation();
  return (
    <SkyLayout
      sky={{phase: 'morning', arcFraction: 0.3}}
      header={
        <Box flexGrow={1} justifyContent="space-between">
          <Row gap="sm" paddingTop="sm">
            <Logo size={28} />
            <Text variant="heading" color="onSky">
              {t('common.appName')}
            </Text>
          </Row>
          <Row>
            <FocusChip />
          </Row>
        </Box>
      }>
      <NoLocationCard />
      <Shortcuts />
    </SkyLayout>
  );
}

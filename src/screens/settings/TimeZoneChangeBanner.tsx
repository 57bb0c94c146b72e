import {useNavigation} from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components';
import {useTimeZoneChange} from '../../hooks/settings/useTimeZoneChange';
import {useFormatter} from '../../hooks/useFormatter';
import type {TodayProps} from '../shared/todayProps';

export function TimeZoneChangeBanner({calculation}: TodayProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const name = useFormatter().formatLocationName(calculation.location);
  const {hasChanged, acknowledgeChange} = useTimeZoneChange();

  function openLocationSettings(): void {
    acknowledgeChange();
    navigation.navigate('LocationSettings');
  }

  return (
    hasChanged && (
      <Banner
        icon={Globe}
        title={t('settings.timeZone.changed')}
        message={t('settings.timeZone.changedMessage', {name})}
        actions={[
          {label: t('settings.timeZone.update'), onPress: openLocationSettings},
          {
            label: t('settings.timeZone.keep', {name}),
            onPress: acknowledgeChange,
          },
        ]}
      />
    )
  );
}

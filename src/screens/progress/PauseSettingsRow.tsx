import {useNavigation} from '@react-navigation/native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components';
import {useConfiguration} from '../../hooks/useConfiguration';
import {useToday} from '../../hooks/useToday';
import {isDatePaused} from '../../model/progress/trackingPause';

export function PauseSettingsRow(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isPaused = isDatePaused(useToday(), useConfiguration().trackingPauses);
  return (
    <ListRow
      icon={CirclePause}
      title={t('progress.pause.title')}
      value={isPaused ? t('progress.pause.status') : undefined}
      onPress={() => navigation.navigate('PauseTracking')}
    />
  );
}

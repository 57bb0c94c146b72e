import {useNavigation} from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusMessage, type StatusMessageProps} from '../../components';

interface NoLocationCardProps extends Pick<StatusMessageProps, 'skyPhase'> {
  /** Replaces "Set your location to see prayer times". */
  title?: string;
}

export function NoLocationCard({
  title,
  skyPhase,
}: NoLocationCardProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <StatusMessage
      icon={MapPin}
      skyPhase={skyPhase}
      title={title ?? t('today.noLocation')}
      actions={[
        {
          label: t('today.setLocation'),
          onPress: () => navigation.navigate('LocationSettings'),
        },
      ]}
    />
  );
}

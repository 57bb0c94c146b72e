import {useNavigation} from '@react-navigation/native';
import Calculator from 'lucide-react-native/icons/calculator';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Scale from 'lucide-react-native/icons/scale';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListGroup, ListRow, Section} from '../../components';
import {useConfiguration} from '../../hooks/useConfiguration';
import {useFormatter} from '../../hooks/useFormatter';
import {describePrayerCount} from './describeSettings';

export function ScheduleSection(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const {calculation, iqamaOffsets} = useConfiguration();
  const values = calculation && {
    location: formatter.formatLocationName(calculation.location),
    method: t(`calculation.methods.${calculation.method}.shortName`),
    madhab: t(`calculation.madhabs.${calculation.madhab}.name`),
    iqama: describePrayerCount(iqamaOffsets.length, formatter),
  };
  return (
    <Section title={t('settings.prayerTimes')}>
      <ListGroup>
        <ListRow
          icon={MapPin}
          title={t('settings.location.title')}
          value={values?.location ?? t('settings.notSet')}
          onPress={() => navigation.navigate('LocationSettings')}
        />
        <ListRow
          icon={Calculator}
          title={t('calculation.method')}
          value={values?.method}
          onPress={() => navigation.navigate('MethodSettings')}
        />
        <ListRow
          icon={Scale}
          title={t('calculation.madhab')}
          value={values?.madhab}
          onPress={() => navigation.navigate('MadhabSettings')}
        />
        <ListRow
          icon={Clock}
          title={t('settings.iqama.title')}
          value={values?.iqama}
          onPress={() => navigation.navigate('IqamaSettings')}
        />
      </ListGroup>
    </Section>
  );
}

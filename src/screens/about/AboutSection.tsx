import {useNavigation} from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListGroup, ListRow} from '../../components';

export function AboutSection(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ListGroup>
      <ListRow
        icon={Lock}
        title={t('about.privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <ListRow
        icon={Info}
        title={t('about.title')}
        onPress={() => navigation.navigate('About')}
      />
    </ListGroup>
  );
}

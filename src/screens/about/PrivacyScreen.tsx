import Lock from 'lucide-react-native/icons/lock';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Search from 'lucide-react-native/icons/search';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  GradientCard,
  Icon,
  ListGroup,
  Screen,
  Section,
  Text,
} from '../../components';
import {TopicRow} from './TopicRow';

const NETWORK_CALLS = [
  {key: 'search', icon: Search},
  {key: 'mosques', icon: MapPin},
  {key: 'subscription', icon: Sparkles},
  {key: 'store', icon: ShoppingBag},
  {key: 'map', icon: MapIcon},
  {key: 'directions', icon: Navigation},
] as const;

export function PrivacyScreen(): ReactNode {
  const {t} = useTranslation();
  return (
    <Screen title={t('about.privacy.title')}>
      <GradientCard tabIndex={0} gap="sm">
        <Icon icon={Lock} color="goldSoft" size={28} />
        <Text variant="heading" color="onSky">
          {t('about.privacy.headline')}
        </Text>
        <Text color="onSky">{t('about.privacy.summary')}</Text>
      </GradientCard>
      <Section
        title={t('about.privacy.callsTitle')}
        footnote={t('about.privacy.callsFootnote')}>
        <ListGroup>
          {NETWORK_CALLS.map(({key, icon}) => (
            <TopicRow
              key={key}
              icon={icon}
              title={t(`about.privacy.calls.${key}.title`)}
              body={t(`about.privacy.calls.${key}.body`)}
            />
          ))}
        </ListGroup>
      </Section>
    </Screen>
  );
}

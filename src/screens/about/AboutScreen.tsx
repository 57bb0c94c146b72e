import {useNavigation} from '@react-navigation/native';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {version} from '../../../package.json';
import {
  GradientCard,
  Icon,
  ListGroup,
  ListRow,
  Logo,
  Pill,
  Screen,
  Section,
  Text,
} from '../../components';
import {useLinkOpener} from '../../hooks/useLinkOpener';

const CREDITS = [
  {key: 'calculation', url: 'https://github.com/batoulapps/adhan-js'},
  {key: 'cities', url: 'https://www.geonames.org'},
  {key: 'countries', url: 'https://cldr.unicode.org'},
  {key: 'airports', url: 'https://github.com/mborsetti/airportsdata'},
  {key: 'mosques', url: 'https://www.openstreetmap.org/copyright'},
  {key: 'timeZones', url: 'https://www.iana.org/time-zones'},
  {
    key: 'declination',
    url: 'https://www.ncei.noaa.gov/products/world-magnetic-model',
  },
  {key: 'fonts', url: 'https://openfontlicense.org'},
  {key: 'icons', url: 'https://lucide.dev/license'},
] as const;

export function AboutScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {openUrl} = useLinkOpener();
  return (
    <Screen title={t('about.title')}>
      <GradientCard alignItems="center" gap="sm">
        <Logo size={64} />
        <Text variant="title" color="onSky">
          {t('common.appName')}
        </Text>
        <Text variant="small" color="onSky" align="center">
          {t('about.tagline')}
        </Text>
        <Pill tone="sky" label={t('about.version', {version})} />
      </GradientCard>
      <ListGroup>
        <ListRow
          icon={Lock}
          title={t('about.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon={FileText}
          title={t('about.terms.title')}
          onPress={() => navigation.navigate('Terms')}
        />
      </ListGroup>
      <Section title={t('about.creditsTitle')}>
        <ListGroup>
          {CREDITS.map(({key, url}) => (
            <ListRow
              key={key}
              title={t(`about.credits.${key}.title`)}
              subtitle={t(`about.credits.${key}.source`)}
              trailing={
                <Icon
                  icon={ExternalLink}
                  color="textMuted"
                  size={16}
                  isDirectional
                />
              }
              onPress={() => openUrl(url)}
            />
          ))}
        </ListGroup>
      </Section>
    </Screen>
  );
}

import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Gift from 'lucide-react-native/icons/gift';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Box, ListGroup, Screen} from '../../components';
import {TopicRow} from './TopicRow';

const TOPICS = [
  {key: 'guidance', icon: Clock},
  {key: 'free', icon: Gift},
  {key: 'renewal', icon: RefreshCw},
  {key: 'cancellation', icon: CircleX},
  {key: 'device', icon: Smartphone},
] as const;

export function TermsScreen(): ReactNode {
  const {t} = useTranslation();
  return (
    <Screen title={t('about.terms.title')}>
      {/* Focusable, so that a keyboard can scroll a screen with no controls. */}
      <Box tabIndex={0}>
        <ListGroup>
          {TOPICS.map(({key, icon}) => (
            <TopicRow
              key={key}
              icon={icon}
              title={t(`about.terms.sections.${key}.title`)}
              body={t(`about.terms.sections.${key}.body`)}
            />
          ))}
        </ListGroup>
      </Box>
    </Screen>
  );
}

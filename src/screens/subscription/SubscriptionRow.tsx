import {useNavigation} from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components';
import {useSubscription} from '../../hooks/entitlement/useSubscription';
import {useFormatter} from '../../hooks/useFormatter';
import {describeExpiry} from './describeExpiry';

export function SubscriptionRow(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const subscription = useSubscription();
  const {status, plan} = subscription;
  return (
    <ListRow
      icon={Sparkles}
      title={t('subscription.title')}
      subtitle={describeExpiry(subscription, formatter)}
      value={
        status === 'active' && plan !== null
          ? t(`subscription.plans.${plan}.name`)
          : t(`subscription.statuses.${status}`)
      }
      onPress={() =>
        navigation.navigate(status === 'free' ? 'Paywall' : 'Subscription')
      }
    />
  );
}

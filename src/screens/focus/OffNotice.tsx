import {useNavigation} from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components';
import {useRefreshFocus} from '../../hooks/focus/useFocusAccess';
import type {FocusPrompts} from '../../hooks/focus/useFocusPrompts';
import type {FocusOffReason, SystemAccess} from '../../model/focus';
import {AccessDeniedNotice} from './AccessDeniedNotice';

interface OffNoticeProps {
  reason: FocusOffReason;
  access: SystemAccess | undefined;
  prompts: FocusPrompts;
}

/** The explanation and next action for a `reason` that the form's own controls do not show. */
export function OffNotice({
  reason,
  access,
  prompts,
}: OffNoticeProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const refreshFocus = useRefreshFocus();
  switch (reason) {
    case 'accessDenied':
      return (
        access && (
          <AccessDeniedNotice
            access={access}
            onRequest={prompts.requestGrant}
          />
        )
      );
    case 'accessNeeded':
      return (
        <Banner
          icon={ShieldAlert}
          title={t('focus.notices.accessNeeded.title')}
          message={t('focus.notices.accessNeeded.message')}
          actions={[
            {
              label: t('common.continue'),
              onPress: () => navigation.navigate('FocusAccess'),
            },
          ]}
        />
      );
    case 'noApps':
    case 'selectionRevoked':
      return (
        <Banner
          icon={LayoutGrid}
          title={t(`focus.notices.${reason}.title`)}
          message={t(`focus.notices.${reason}.message`)}
          actions={[{label: t('focus.apps.choose'), onPress: prompts.pickApps}]}
        />
      );
    case 'failure':
      return (
        <Banner
          tone="danger"
          icon={CircleAlert}
          title={t('focus.notices.failure.title')}
          message={t('focus.notices.failure.message')}
          actions={[{label: t('common.retry'), onPress: refreshFocus}]}
        />
      );
    case 'paused':
      return (
        <Banner
          tone="positive"
          icon={CirclePause}
          title={t('focus.notices.paused.title')}
          message={t('focus.notices.paused.message')}
          actions={[
            {
              label: t('focus.notices.paused.action'),
              onPress: () => navigation.navigate('PauseTracking'),
            },
          ]}
        />
      );
    case 'subscriptionUnconfirmed':
      return (
        <Banner
          icon={WifiOff}
          title={t('focus.notices.subscriptionUnconfirmed.title')}
          message={t('focus.notices.subscriptionUnconfirmed.message')}
          actions={[
            {
              label: t('focus.notices.subscriptionUnconfirmed.action'),
              onPress: () => navigation.navigate('Subscription'),
            },
          ]}
        />
      );
    default:
      return null;
  }
}

import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components';
import {useLinkOpener} from '../../hooks/useLinkOpener';
import {
  type FocusGrant,
  getAccessPlatform,
  type SystemAccess,
} from '../../model/focus';
import {GrantChecklist} from './GrantChecklist';

interface AccessDeniedNoticeProps {
  access: SystemAccess;
  onRequest: (grant: FocusGrant) => void;
}

export function AccessDeniedNotice({
  access,
  onRequest,
}: AccessDeniedNoticeProps): ReactNode {
  const {t} = useTranslation();
  const {openAppSettings} = useLinkOpener();
  const platform = getAccessPlatform(access);
  const [nextGrant] = access.missingGrants;

  function requestNextGrant(): void {
    if (nextGrant) {
      onRequest(nextGrant);
    }
  }

  // A request shows the prompt again on iOS, and the grant's own settings page on Android.
  const actionsByPlatform = {
    ios: [
      {label: t('focus.access.askAgain'), onPress: requestNextGrant},
      {label: t('common.openSettings'), onPress: openAppSettings},
    ],
    android: [{label: t('common.openSettings'), onPress: requestNextGrant}],
  };
  return (
    <>
      <Banner
        icon={ShieldAlert}
        title={t(`focus.notices.accessDenied.${platform}.title`)}
        message={t(`focus.notices.accessDenied.${platform}.message`)}
        actions={actionsByPlatform[platform]}
      />
      {platform === 'android' && (
        <GrantChecklist access={access} onRequest={onRequest} />
      )}
    </>
  );
}

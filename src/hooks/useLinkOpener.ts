import {useTranslation} from 'react-i18next';
import {useServices} from '../contexts/ServicesContext';
import {showToast} from '../stores/toastStore';

interface LinkActions {
  openUrl: (url: string) => void;
  openAppSettings: () => void;
}

export function useLinkOpener(): LinkActions {
  const {t} = useTranslation();
  const {linkOpener} = useServices();

  function showFailure(): void {
    showToast({message: t('common.linkFailed'), tone: 'error'});
  }

  return {
    openUrl: url => linkOpener.openURL(url).catch(showFailure),
    openAppSettings: () => linkOpener.openSettings().catch(showFailure),
  };
}

import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {TabScreen} from '../../components';

export function SettingsTab(): ReactNode {
  const {t} = useTranslation();
  return <TabScreen title={t('common.tabs.SettingsTab')}>{null}</TabScreen>;
}

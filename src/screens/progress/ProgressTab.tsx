import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {TabScreen} from '../../components';

export function ProgressTab(): ReactNode {
  const {t} = useTranslation();
  return <TabScreen title={t('common.tabs.ProgressTab')}>{null}</TabScreen>;
}

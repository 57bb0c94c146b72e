import Info from 'lucide-react-native/icons/info';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Footnote} from '../../components';

export function EstimateNotice(): ReactNode {
  const {t} = useTranslation();
  return <Footnote icon={Info} text={t('travel.estimateNotice')} />;
}

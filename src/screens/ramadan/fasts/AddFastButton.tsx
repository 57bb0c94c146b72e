import Plus from 'lucide-react-native/icons/plus';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components';
import type {LedgerProps} from '../ledgerProps';
import type {FastFormRequest} from './FastForm';
import {FastSheet} from './FastSheet';

export function AddFastButton(props: LedgerProps): ReactNode {
  const {t} = useTranslation();
  const [request, setRequest] = useState<FastFormRequest | null>(null);
  return (
    <>
      <Button
        label={t('ramadan.fast.add')}
        icon={Plus}
        onPress={() => setRequest({mode: 'add', fast: null})}
      />
      <FastSheet
        {...props}
        request={request}
        onClose={() => setRequest(null)}
      />
    </>
  );
}

import Trash from 'lucide-react-native/icons/trash';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog, ListRow} from '../../components';
import {useDeleteAllData} from '../../hooks/records/useDeleteAllData';

export function DeleteAllRow(): ReactNode {
  const {t} = useTranslation();
  const deletion = useDeleteAllData();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon={Trash}
        tone="danger"
        title={t('records.deleteAll')}
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        isVisible={isConfirming}
        icon={Trash}
        tone="danger"
        title={t('records.deleteTitle')}
        message={t('records.deleteMessage')}
        actions={[
          {
            label: t('records.confirmDelete'),
            variant: 'danger',
            isLoading: deletion.isPending,
            onPress: deletion.mutate,
          },
        ]}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

import Upload from 'lucide-react-native/icons/upload';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components';
import {useExportRecords} from '../../hooks/records/useExportRecords';
import {useToday} from '../../hooks/useToday';
import {showToast} from '../../stores/toastStore';

export function ExportRow(): ReactNode {
  const {t} = useTranslation();
  const today = useToday();
  const exportWrite = useExportRecords();

  function startExport(): void {
    exportWrite.mutate(today, {
      onSuccess: result => {
        if (result === 'saved') {
          showToast({message: t('records.exported'), tone: 'success'});
        }
      },
    });
  }

  return (
    <ListRow
      icon={Upload}
      title={t('records.export')}
      isDisabled={exportWrite.isPending}
      onPress={startExport}
    />
  );
}

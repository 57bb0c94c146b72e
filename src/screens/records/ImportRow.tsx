import Download from 'lucide-react-native/icons/download';
import FileX from 'lucide-react-native/icons/file-x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomSheet, Dialog, ListRow} from '../../components';
import {useRecordsImport} from '../../hooks/records/useRecordsImport';
import {useFormatter} from '../../hooks/useFormatter';
import {MAX_FILE_MEGABYTES} from '../../model/records/exportFile';
import {ImportForm} from './ImportForm';

export function ImportRow(): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {
    preview,
    problem,
    isReading,
    isImporting,
    pickFile,
    confirmImport,
    closeImport,
  } = useRecordsImport();
  const cause = problem?.cause ?? 'unreadable';
  return (
    <>
      <ListRow
        icon={Download}
        title={t('records.import')}
        isDisabled={isReading}
        onPress={pickFile}
      />
      <BottomSheet
        isVisible={preview !== null}
        icon={Download}
        title={t('records.import')}
        subtitle={
          preview
            ? t('records.exportedOn', {
                date: formatter.formatDate(preview.file.exportedOn, 'withYear'),
              })
            : undefined
        }
        onClose={closeImport}>
        {preview && (
          <ImportForm
            preview={preview}
            isImporting={isImporting}
            onConfirm={shouldReplacePreferences =>
              confirmImport({file: preview.file, shouldReplacePreferences})
            }
          />
        )}
      </BottomSheet>
      <Dialog
        isVisible={problem !== null}
        icon={FileX}
        tone="danger"
        title={t(`records.problems.${cause}.title`)}
        message={
          problem?.fieldPath
            ? t('records.invalidField', {path: problem.fieldPath})
            : t(`records.problems.${cause}.message`, {
                maximum: MAX_FILE_MEGABYTES,
              })
        }
        closeLabel={t('common.close')}
        onClose={closeImport}
      />
    </>
  );
}

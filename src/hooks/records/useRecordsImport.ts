import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../contexts/ServicesContext';
import type {FileProblem} from '../../model/records/exportFile';
import type {ImportPreview} from '../../model/records/importPlan';
import {
  importRecords,
  type ImportRequest,
  previewImport,
} from '../../services/records/importRecords';
import {showToast} from '../../stores/toastStore';
import {useWrite} from '../useWrite';

interface RecordsImport {
  preview: ImportPreview | null;
  problem: FileProblem | null;
  isReading: boolean;
  isImporting: boolean;
  pickFile: () => void;
  confirmImport: (request: ImportRequest) => void;
  closeImport: () => void;
}

const UNREADABLE_FILE: FileProblem = {cause: 'unreadable'};

export function useRecordsImport(): RecordsImport {
  const {t} = useTranslation();
  const services = useServices();
  const selection = useMutation({
    mutationFn: () => previewImport(services),
    gcTime: 0,
  });
  const importWrite = useWrite(importRecords);
  return {
    preview: selection.data?.preview ?? null,
    problem: selection.isError
      ? UNREADABLE_FILE
      : (selection.data?.problem ?? null),
    isReading: selection.isPending,
    isImporting: importWrite.isPending,
    pickFile: selection.mutate,
    confirmImport: request =>
      importWrite.mutate(request, {
        onSuccess: () => {
          selection.reset();
          showToast({message: t('records.imported'), tone: 'success'});
        },
      }),
    closeImport: selection.reset,
  };
}

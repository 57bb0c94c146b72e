import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useServices} from '../contexts/ServicesContext';
import type {Services} from '../services/Services';
import {showToast} from '../stores/toastStore';
import {useSynchronizeSchedules} from './useSynchronizeSchedules';

export type Write<Input = void, Result = void> = UseMutationResult<
  Result,
  Error,
  Input
>;

/**
 * Binds an operation that writes to the database. The schedules are rebuilt after it, and a
 * failure shows "Couldn't save, try again". Close a form in `mutate`'s `onSuccess`, so
 * that a failure keeps what was typed.
 */
export function useWrite<Input = void, Result = void>(
  operation: (services: Services, input: Input) => Promise<Result>,
): Write<Input, Result> {
  const {t} = useTranslation();
  const services = useServices();
  const synchronizeSchedules = useSynchronizeSchedules();
  return useMutation({
    mutationFn: (input: Input) => operation(services, input),
    onSettled: () => {
      // Deferred, so that the screen shows the change before a week is planned.
      setTimeout(synchronizeSchedules, 0);
    },
    onError: () => showToast({message: t('common.saveFailed'), tone: 'error'}),
  });
}

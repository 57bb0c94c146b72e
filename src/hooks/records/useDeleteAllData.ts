import {useQueryClient} from '@tanstack/react-query';
import {deleteAllData} from '../../services/records/deleteAllData';
import {isConfigurationQuery} from '../useConfiguration';
import {useWrite, type Write} from '../useWrite';

export function useDeleteAllData(): Write {
  const queryClient = useQueryClient();
  return useWrite(async services => {
    await deleteAllData(services);
    // The configuration has just been read again. Every other cached result predates the deletion.
    queryClient.removeQueries({
      predicate: query => !isConfigurationQuery(query),
    });
  });
}

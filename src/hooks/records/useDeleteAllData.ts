import {useQueryClient} from '@tanstack/react-query';
import {deleteAllData} from '../../services/records/deleteAllData';
import {CONFIGURATION_QUERY_KEY} from '../useConfiguration';
import {useWrite, type Write} from '../useWrite';

export function useDeleteAllData(): Write {
  const queryClient = useQueryClient();
  return useWrite(async services => {
    await deleteAllData(services);
    // The configuration has just been read again. Every other cached result predates the deletion.
    const configurationQuery = queryClient
      .getQueryCache()
      .find({queryKey: CONFIGURATION_QUERY_KEY});
    queryClient.removeQueries({
      predicate: query => query !== configurationQuery,
    });
  });
}

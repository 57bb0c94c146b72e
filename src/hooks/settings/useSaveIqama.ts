import {type IqamaUpdate, saveIqama} from '../../services/settings/saveIqama';
import {useWrite, type Write} from '../useWrite';

export function useSaveIqama(): Write<IqamaUpdate> {
  return useWrite(saveIqama);
}

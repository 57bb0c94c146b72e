import {useState} from 'react';
import type {FocusConfig} from '../../model/focus';
import {saveFocusConfig} from '../../services/focus/focusOperations';
import {useConfiguration} from '../useConfiguration';
import {useWrite} from '../useWrite';

export interface FocusConfigEditor {
  /** Includes the changes still being written, so that a quick second tap builds on the first. */
  config: FocusConfig;
  updateConfig: (changes: Partial<FocusConfig>) => void;
}

export function useFocusConfigEditor(): FocusConfigEditor {
  const {focusConfig} = useConfiguration();
  const write = useWrite(saveFocusConfig);
  const [submittedChanges, setSubmittedChanges] = useState<
    Partial<FocusConfig>
  >({});
  const pendingChanges = write.isPending ? submittedChanges : {};
  return {
    config: {...focusConfig, ...pendingChanges},
    updateConfig: changes => {
      setSubmittedChanges({...pendingChanges, ...changes});
      write.mutate(changes);
    },
  };
}

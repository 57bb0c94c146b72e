import type {Settings} from '../../model/settings/settings';
import {saveSettings} from '../../services/settings/saveSettings';
import {useWrite, type Write} from '../useWrite';

export function useSaveSettings(): Write<Partial<Settings>> {
  return useWrite(saveSettings);
}

import type {Settings} from '../../model/settings/settings';
import {updateSettings} from '../db/queries/settings';
import type {Services} from '../Services';

export function saveSettings(
  {database}: Services,
  changes: Partial<Settings>,
): Promise<void> {
  return database.write(connection => updateSettings(connection, changes));
}

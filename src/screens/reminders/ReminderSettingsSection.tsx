import type {ReactNode} from 'react';

export function ReminderSettingsSection(): ReactNode {
  return null;
}

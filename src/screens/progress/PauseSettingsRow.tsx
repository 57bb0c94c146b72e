import type {ReactNode} from 'react';

export function PauseSettingsRow(): ReactNode {
  return null;
}

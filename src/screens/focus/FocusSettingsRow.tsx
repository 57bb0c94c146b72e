import type {ReactNode} from 'react';

export function FocusSettingsRow(): ReactNode {
  return null;
}

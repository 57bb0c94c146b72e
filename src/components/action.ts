import type {ButtonVariant} from './Button';

/** A button that a banner, dialog or status message lays out for its caller. */
export interface Action {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  isLoading?: boolean;
}

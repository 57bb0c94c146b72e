import type {LucideIcon} from 'lucide-react-native';
import Shield from 'lucide-react-native/icons/shield';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type {FocusState} from '../../model/focus';

export const FOCUS_STATUS_ICONS: Record<FocusState['status'], LucideIcon> = {
  off: ShieldOff,
  scheduled: Shield,
  active: ShieldCheck,
};

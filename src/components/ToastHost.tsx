import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {type ReactNode, useEffect} from 'react';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTopModalId} from '../stores/modalStore';
import {hideToast, type Toast, useToastStore} from '../stores/toastStore';
import {TITLE_BAR_HEIGHT} from '../theme';
import {Icon} from './Icon';
import {Row} from './Row';
import {Text} from './Text';
import {TONE_COLORS} from './tone';

interface ToastHostProps {
  /** The modal that contains this host, or null for the root view. */
  modalId: string | null;
}

const TOAST_DURATION_MS = 5000;

/** A native modal covers the root view, so each has a host and the topmost shows the toast. */
export function ToastHost({modalId}: ToastHostProps): ReactNode {
  const toast = useToastStore(state => state.toast);
  const isTopmost = useTopModalId() === modalId;
  return isTopmost && toast !== null && <ToastMessage toast={toast} />;
}

function ToastMessage({toast}: {toast: Toast}): ReactNode {
  const insets = useSafeAreaInsets();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const isError = toast.tone === 'error';
  const {background, foreground} = TONE_COLORS[isError ? 'danger' : 'positive'];
  return (
    <Row
      style={[styles.toast, {top: insets.top + TITLE_BAR_HEIGHT}]}
      gap="md"
      padding="lg"
      borderRadius="control"
      borderWidth={1}
      borderColor={foreground}
      backgroundColor={background}>
      <Icon icon={isError ? CircleAlert : CircleCheck} color={foreground} />
      <Text role="alert" variant="label" color={foreground}>
        {toast.message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  toast: {position: 'absolute', start: 16, end: 16, pointerEvents: 'none'},
});

import {
  createContext,
  type ReactNode,
  use,
  useEffect,
  useId,
  useState,
} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  dismissModal,
  presentModal,
  useModalStore,
  useTopModalId,
} from '../stores/modalStore';
import {MOTION_DURATION_MS, useTheme} from '../theme';
import {ToastHost} from './ToastHost';

interface ModalLayerProps {
  isVisible: boolean;
  accessibilityLabel: string;
  position: 'bottom' | 'center';
  /** Called on a backdrop press and on Android back. */
  onRequestClose: () => void;
  children: ReactNode;
}

const SLIDE_DISTANCE_POINTS = {bottom: 160, center: 12};

const ParentModalContext = createContext<string | null>(null);

/** The animated native modal under BottomSheet and Dialog. `children` mount anew at each opening. */
export function ModalLayer(props: ModalLayerProps): ReactNode {
  const {isVisible} = props;
  const modalId = useId();
  const parentId = use(ParentModalContext);
  const isParentOnTop = useTopModalId() === parentId;
  const isPresented = useModalStore(state => state.modalIds.includes(modalId));

  useEffect(() => {
    if (isVisible && isParentOnTop) {
      presentModal(modalId, parentId);
    }
  }, [isVisible, isParentOnTop, modalId, parentId]);

  useEffect(() => {
    if (isPresented && !isVisible) {
      const timer = setTimeout(() => dismissModal(modalId), MOTION_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [isPresented, isVisible, modalId]);

  useEffect(() => () => dismissModal(modalId), [modalId]);

  return (
    isPresented && (
      <ParentModalContext value={modalId}>
        <PresentedModal {...props} modalId={modalId} />
      </ParentModalContext>
    )
  );
}

function PresentedModal({
  isVisible,
  accessibilityLabel,
  position,
  onRequestClose,
  children,
  modalId,
}: ModalLayerProps & {modalId: string}): ReactNode {
  const {colors, direction} = useTheme();
  const insets = useSafeAreaInsets();

  // The last visible children stay on screen during the exit animation.
  const [content, setContent] = useState(children);
  if (isVisible && content !== children) {
    setContent(children);
  }

  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(isVisible ? 1 : 0, {duration: MOTION_DURATION_MS}));
  }, [isVisible, progress]);
  const slideDistance = SLIDE_DISTANCE_POINTS[position];
  const backdropStyle = useAnimatedStyle(() => ({opacity: progress.get()}));
  const panelStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{translateY: (1 - progress.get()) * slideDistance}],
  }));

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={accessibilityLabel}
      onRequestClose={onRequestClose}>
      <View style={[styles.fill, {direction}, !isVisible && styles.closing]}>
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            {backgroundColor: colors.backdrop},
            backdropStyle,
          ]}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            style={styles.backdrop}
            onPress={onRequestClose}
          />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.frame, styles[position], {paddingTop: insets.top}]}>
          <Animated.View style={[styles.panel, panelStyle]}>
            {content}
          </Animated.View>
        </KeyboardAvoidingView>
        <ToastHost modalId={modalId} />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  backdrop: {flex: 1, outlineWidth: 0, outlineStyle: 'solid'},
  closing: {pointerEvents: 'none'},
  frame: {flex: 1, pointerEvents: 'box-none'},
  bottom: {justifyContent: 'flex-end'},
  center: {justifyContent: 'center'},
  panel: {flexShrink: 1},
});

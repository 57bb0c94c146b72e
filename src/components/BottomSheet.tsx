import type {LucideIcon} from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import {createContext, type ReactNode, use, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Box} from './Box';
import {Dialog} from './Dialog';
import {IconButton} from './IconButton';
import {IconTile} from './IconTile';
import {ModalLayer} from './ModalLayer';
import {Row} from './Row';
import {Text} from './Text';

interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  /** Shown beside the title. */
  titleAccessory?: ReactNode;
  subtitle?: string;
  icon?: LucideIcon;
  onClose: () => void;
  children: ReactNode;
}

const UnsavedChangesContext = createContext<
  ((hasUnsavedChanges: boolean) => void) | null
>(null);

/** Makes the enclosing BottomSheet ask before it closes while `hasUnsavedChanges` is true. */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): void {
  const setHasUnsavedChanges = use(UnsavedChangesContext);
  useEffect(() => {
    setHasUnsavedChanges?.(hasUnsavedChanges);
    return () => setHasUnsavedChanges?.(false);
  }, [hasUnsavedChanges, setHasUnsavedChanges]);
}

export function BottomSheet({
  isVisible,
  title,
  titleAccessory,
  subtitle,
  icon,
  onClose,
  children,
}: BottomSheetProps): ReactNode {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose(): void {
    if (hasUnsavedChanges) {
      setIsConfirmingDiscard(true);
    } else {
      onClose();
    }
  }

  function discardChanges(): void {
    setIsConfirmingDiscard(false);
    onClose();
  }

  return (
    <ModalLayer
      isVisible={isVisible}
      accessibilityLabel={title}
      position="bottom"
      onRequestClose={requestClose}>
      <Box
        flexShrink={1}
        marginTop="sm"
        backgroundColor="surface"
        borderTopLeftRadius="sheet"
        borderTopRightRadius="sheet">
        <Row
          gap="md"
          paddingStart="gutter"
          paddingEnd="sm"
          paddingTop="gutter"
          paddingBottom="md">
          {icon && <IconTile icon={icon} size={48} />}
          <Box flex={1}>
            <Row columnGap="sm" flexWrap="wrap">
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {titleAccessory}
            </Row>
            {subtitle !== undefined && (
              <Text variant="caption" color="textMuted">
                {subtitle}
              </Text>
            )}
          </Box>
          <IconButton
            icon={X}
            accessibilityLabel={t('common.close')}
            onPress={requestClose}
          />
        </Row>
        <ScrollView bounces={false} keyboardShouldPersistTaps="handled">
          <Box
            gap="lg"
            paddingHorizontal="gutter"
            paddingTop="xs"
            paddingBottom="lg"
            style={{marginBottom: insets.bottom}}>
            <UnsavedChangesContext value={setHasUnsavedChanges}>
              {children}
            </UnsavedChangesContext>
          </Box>
        </ScrollView>
      </Box>
      <Dialog
        isVisible={isConfirmingDiscard}
        title={t('common.discardTitle')}
        actions={[
          {
            label: t('common.discard'),
            variant: 'danger',
            onPress: discardChanges,
          },
        ]}
        closeLabel={t('common.keepEditing')}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </ModalLayer>
  );
}

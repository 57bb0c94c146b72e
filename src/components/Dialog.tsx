import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import type {Action} from './action';
import {ActionList} from './ActionList';
import {Box} from './Box';
import {Card} from './Card';
import {IconTile} from './IconTile';
import {ModalLayer} from './ModalLayer';
import {Text} from './Text';
import type {Tone} from './tone';

interface DialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Listed above the button that calls `onClose`. */
  actions?: readonly Action[];
  /** "Cancel" by default. */
  closeLabel?: string;
  onClose: () => void;
}

export function Dialog({
  isVisible,
  title,
  message,
  icon,
  tone,
  actions = [],
  closeLabel,
  onClose,
}: DialogProps): ReactNode {
  const {t} = useTranslation();
  const closeAction: Action = {
    label: closeLabel ?? t('common.cancel'),
    onPress: onClose,
    variant: actions.length === 0 ? 'secondary' : 'muted',
  };
  return (
    <ModalLayer
      isVisible={isVisible}
      accessibilityLabel={title}
      position="center"
      onRequestClose={onClose}>
      <Card flexShrink={1} margin="xl" padding="none" borderRadius="sheet">
        <ScrollView keyboardShouldPersistTaps="handled" bounces={false}>
          <Box alignItems="center" gap="lg" padding="gutter">
            {icon && <IconTile icon={icon} tone={tone} size={48} />}
            <Box gap="xs" alignSelf="stretch">
              <Text role="heading" variant="heading" align="center">
                {title}
              </Text>
              {message !== undefined && (
                <Text color="textMuted" align="center">
                  {message}
                </Text>
              )}
            </Box>
            <ActionList actions={[...actions, closeAction]} />
          </Box>
        </ScrollView>
      </Card>
    </ModalLayer>
  );
}

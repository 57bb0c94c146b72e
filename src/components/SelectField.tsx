import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {FieldLayout} from './FieldLayout';
import {Icon} from './Icon';
import {PressableBox} from './PressableBox';
import {Text} from './Text';

interface SelectFieldProps {
  label: string;
  value: string | null;
  placeholder: string;
  icon: LucideIcon;
  error?: string;
  onPress: () => void;
}

/** Looks like a TextField and opens a picker. */
export function SelectField({
  label,
  value,
  placeholder,
  icon,
  error,
  onPress,
}: SelectFieldProps): ReactNode {
  return (
    <FieldLayout label={label} error={error}>
      <PressableBox
        aria-label={`${label}, ${value ?? placeholder}`}
        onPress={() => onPress()}
        flexDirection="row"
        alignItems="center"
        gap="md"
        minHeight={52}
        paddingHorizontal="lg"
        paddingVertical="sm"
        backgroundColor="surface"
        borderRadius="control"
        borderWidth={1}
        borderColor={error === undefined ? 'outline' : 'danger'}>
        <Icon icon={icon} color="textMuted" />
        <Text color={value === null ? 'textMuted' : 'text'}>
          {value ?? placeholder}
        </Text>
      </PressableBox>
    </FieldLayout>
  );
}

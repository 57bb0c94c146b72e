import type {LucideIcon} from 'lucide-react-native';
import {type ComponentRef, type ReactNode, type Ref, useState} from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  type TextInputProps,
} from 'react-native';
import {useTheme} from '../theme';
import {Box} from './Box';
import {FieldLayout} from './FieldLayout';
import {Icon} from './Icon';
import {Row} from './Row';
import {Text} from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus'> {
  label: string;
  /** Keeps `label` for screen readers only, where the placeholder already says it. */
  isLabelHidden?: boolean;
  error?: string;
  icon?: LucideIcon;
  /** Shown in the field's bottom corner, such as a character count. */
  counter?: string;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  icon,
  counter,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const {colors, textVariants, direction, isDark} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const {fontFamily, fontSize} = textVariants.body;
  const validBorderColor = isFocused ? 'primary' : 'outline';
  return (
    <FieldLayout label={isLabelHidden ? undefined : label} error={error}>
      <Box
        backgroundColor="surface"
        borderRadius="control"
        borderWidth={1}
        borderColor={error === undefined ? validBorderColor : 'danger'}
        paddingHorizontal="lg">
        <Row gap="md">
          {icon && <Icon icon={icon} color="textMuted" />}
          <TextInput
            aria-label={label}
            placeholderTextColor={colors.textMuted}
            // iOS draws the caret in this colour too, and makes the selection translucent.
            selectionColor={
              Platform.OS === 'ios' ? colors.primary : colors.primaryMuted
            }
            cursorColor={colors.primary}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            maxFontSizeMultiplier={2}
            onFocus={() => setIsFocused(true)}
            onBlur={event => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[
              styles.input,
              styles[direction],
              inputProps.multiline && styles.multiline,
              {fontFamily, fontSize, color: colors.text},
            ]}
            {...inputProps}
          />
        </Row>
        {counter !== undefined && (
          <Box paddingBottom="sm">
            <Text variant="caption" color="textMuted" align="end">
              {counter}
            </Text>
          </Box>
        )}
      </Box>
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: 0,
    paddingVertical: 12,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {minHeight: 72, maxHeight: 160, verticalAlign: 'top'},
  // TextInput, unlike Text, does not mirror its alignment with the layout direction.
  ltr: {textAlign: 'left'},
  rtl: {textAlign: 'right'},
});

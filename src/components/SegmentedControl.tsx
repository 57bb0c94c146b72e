import Lock from 'lucide-react-native/icons/lock';
import type {ReactNode} from 'react';
import {MIN_TOUCH_SIZE, useIsLargeText} from '../theme';
import {Box} from './Box';
import {Icon} from './Icon';
import {PressableBox} from './PressableBox';
import {Row} from './Row';
import {Text} from './Text';

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly {value: Value; label: string; isLocked?: boolean}[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const isStacked = useIsLargeText();
  return (
    <Box
      role="radiogroup"
      aria-label={accessibilityLabel}
      flexDirection={isStacked ? 'column' : 'row'}
      borderRadius="control"
      backgroundColor="surfaceTint">
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <PressableBox
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            flex={isStacked ? undefined : 1}
            minHeight={MIN_TOUCH_SIZE}
            padding="xxs">
            <Row
              gap="xs"
              flexGrow={1}
              justifyContent="center"
              padding="xs"
              borderRadius="tile"
              borderWidth={1}
              borderColor={isSelected ? 'primaryMuted' : 'transparent'}
              backgroundColor={isSelected ? 'surface' : 'transparent'}>
              <Text
                variant="small"
                align="center"
                color={isSelected ? 'text' : 'textMuted'}>
                {option.label}
              </Text>
              {option.isLocked && (
                <Icon icon={Lock} color="textMuted" size={12} />
              )}
            </Row>
          </PressableBox>
        );
      })}
    </Box>
  );
}

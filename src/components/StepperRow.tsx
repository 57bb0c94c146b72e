import type {LucideIcon} from 'lucide-react-native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsLargeText} from '../theme';
import {Box} from './Box';
import {IconTile} from './IconTile';
import {PressableBox} from './PressableBox';
import {Row} from './Row';
import {RowContent, type RowContentProps} from './RowContent';
import {Text} from './Text';

interface StepperRowProps extends Pick<
  RowContentProps,
  'title' | 'subtitle' | 'icon'
> {
  value: number;
  /** `value` with its unit, as users read it. */
  valueLabel: string;
  minimum: number;
  maximum: number;
  step?: number;
  onChange: (value: number) => void;
}

export function StepperRow({
  value,
  valueLabel,
  minimum,
  maximum,
  step = 1,
  onChange,
  ...content
}: StepperRowProps): ReactNode {
  const {t} = useTranslation();
  const isStacked = useIsLargeText();

  function renderButton(
    icon: LucideIcon,
    label: string,
    nextValue: number,
  ): ReactNode {
    return (
      <PressableBox
        aria-label={label}
        disabled={nextValue === value}
        onPress={() => onChange(nextValue)}
        padding="xs">
        <IconTile icon={icon} />
      </PressableBox>
    );
  }

  const stepper = (
    <Row justifyContent="space-between" maxWidth={isStacked ? '100%' : '66%'}>
      {renderButton(
        Minus,
        t('common.decrease', {name: content.title}),
        Math.max(minimum, value - step),
      )}
      <Box minWidth={64} flexShrink={1}>
        <Text variant="label" align="center" aria-live="polite">
          {valueLabel}
        </Text>
      </Box>
      {renderButton(
        Plus,
        t('common.increase', {name: content.title}),
        Math.min(maximum, value + step),
      )}
    </Row>
  );
  return isStacked ? (
    <Box paddingBottom="sm">
      <RowContent {...content} />
      {stepper}
    </Box>
  ) : (
    <RowContent {...content} trailing={stepper} />
  );
}

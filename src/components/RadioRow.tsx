import type {ReactNode} from 'react';
import {CheckMark} from './CheckMark';
import {PressableBox} from './PressableBox';
import {getRowLabel, RowContent, type RowContentProps} from './RowContent';

interface RadioRowProps extends Omit<RowContentProps, 'trailing'> {
  isSelected: boolean;
  onSelect: () => void;
}

export function RadioRow({
  isSelected,
  onSelect,
  ...content
}: RadioRowProps): ReactNode {
  return (
    <PressableBox
      role="radio"
      aria-label={getRowLabel(content)}
      aria-checked={isSelected}
      onPress={() => onSelect()}>
      <RowContent
        {...content}
        trailing={<CheckMark isChecked={isSelected} />}
      />
    </PressableBox>
  );
}

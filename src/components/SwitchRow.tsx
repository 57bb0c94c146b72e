import type {ReactNode} from 'react';
import {PressableBox} from './PressableBox';
import {getRowLabel, RowContent, type RowContentProps} from './RowContent';
import {SwitchTrack} from './SwitchTrack';

interface SwitchRowProps extends Omit<RowContentProps, 'trailing'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({
  isOn,
  onChange,
  isDisabled,
  ...content
}: SwitchRowProps): ReactNode {
  return (
    <PressableBox
      role="switch"
      aria-label={getRowLabel(content)}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}>
      <RowContent {...content} trailing={<SwitchTrack isOn={isOn} />} />
    </PressableBox>
  );
}

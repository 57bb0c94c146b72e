import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {Icon} from './Icon';
import {PressableBox} from './PressableBox';
import {getRowLabel, RowContent, type RowContentProps} from './RowContent';

interface ListRowProps extends RowContentProps {
  /** Makes the row a button, with a chevron unless `trailing` is given. */
  onPress?: () => void;
  isDisabled?: boolean;
}

export function ListRow({
  onPress,
  isDisabled,
  ...content
}: ListRowProps): ReactNode {
  if (!onPress) {
    return <RowContent {...content} />;
  }
  return (
    <PressableBox
      aria-label={getRowLabel(content)}
      disabled={isDisabled}
      onPress={() => onPress()}>
      <RowContent
        trailing={
          <Icon icon={ChevronRight} color="textMuted" size={18} isDirectional />
        }
        {...content}
      />
    </PressableBox>
  );
}

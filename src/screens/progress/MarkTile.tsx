import type {LucideIcon} from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Dot from 'lucide-react-native/icons/dot';
import Minus from 'lucide-react-native/icons/minus';
import type {ComponentProps, ReactNode} from 'react';
import {Box, Icon} from '../../components';
import type {Mark} from '../../model/progress/completion';

interface MarkTileProps {
  mark: Mark;
  isLegendSymbol?: boolean;
}

type TileProps = ComponentProps<typeof Box>;

// Each mark has its own fill, outline or glyph, so none depends on colour.
const MARK_SHAPES: Record<Mark, TileProps & {icon?: LucideIcon}> = {
  onTime: {backgroundColor: 'primary'},
  late: {backgroundColor: 'primaryMuted', icon: Clock},
  notLogged: {
    backgroundColor: 'background',
    borderWidth: 1,
    borderColor: 'primaryMuted',
  },
  upcoming: {
    borderWidth: 1,
    borderColor: 'outline',
    borderStyle: 'dashed',
    opacity: 0.6,
  },
  paused: {backgroundColor: 'background', icon: Minus},
  untracked: {icon: Dot},
};
const CHART_SIZE: TileProps = {
  flexGrow: 1,
  minHeight: 28,
  borderRadius: 'mark',
};
const LEGEND_SIZE: TileProps = {
  width: 14,
  height: 14,
  style: {borderRadius: 4},
};

export function MarkTile({
  mark,
  isLegendSymbol = false,
}: MarkTileProps): ReactNode {
  const {icon, ...shape} = MARK_SHAPES[mark];
  return (
    <Box
      alignItems="center"
      justifyContent="center"
      {...(isLegendSymbol ? LEGEND_SIZE : CHART_SIZE)}
      {...shape}>
      {icon && (
        <Icon
          icon={icon}
          color={mark === 'late' ? 'text' : 'textMuted'}
          size={isLegendSymbol ? 10 : 14}
        />
      )}
    </Box>
  );
}

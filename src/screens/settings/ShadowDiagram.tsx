import type {ReactNode} from 'react';
import Svg, {Circle, G, Path} from 'react-native-svg';
import {Box} from '../../components';
import type {Madhab} from '../../model/schedule';
import {useTheme} from '../../theme';

interface ShadowDiagramProps {
  madhab: Madhab;
}

/** Each sun lies on the line from the shadow's tip through the top of the 30-unit post. */
const GEOMETRY = {
  Shafi: {shadowLength: 30, sunX: 34, sunY: 12},
  Hanafi: {shadowLength: 60, sunX: 16, sunY: 14},
};

/** The sun, a post and the shadow at which Asr begins. */
export function ShadowDiagram({madhab}: ShadowDiagramProps): ReactNode {
  const {colors} = useTheme();
  const {shadowLength, sunX, sunY} = GEOMETRY[madhab];
  return (
    <Box aria-hidden>
      <Svg width="100%" height={72} viewBox="0 0 128 70">
        <G strokeLinecap="round" fill="none">
          <Path d="M2 64H126" stroke={colors.border} strokeWidth={2} />
          <Path
            d={`M${sunX} ${sunY}L${56 + shadowLength} 64`}
            stroke={colors.gold}
            strokeWidth={1.5}
            strokeDasharray="2 5"
          />
          <Path
            d={`M56 64h${shadowLength}`}
            stroke={colors.primaryMuted}
            strokeWidth={5}
          />
          <Path d="M56 64V36" stroke={colors.primary} strokeWidth={5} />
        </G>
        <Circle cx={sunX} cy={sunY} r={12} fill={colors.gold} opacity={0.25} />
        <Circle cx={sunX} cy={sunY} r={7.5} fill={colors.gold} />
      </Svg>
    </Box>
  );
}

import type {ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {useTheme} from '../../theme';

interface KaabaMarkerProps {
  size: number;
}

/** The Kaaba, with its band and door, on a gold disc. */
export function KaabaMarker({size}: KaabaMarkerProps): ReactNode {
  const {gold, onGold} = useTheme().colors;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 44 44" fill="none">
        <Circle cx={22} cy={22} r={22} fill={gold} />
        <Path d="M22 10L33.5 13.5V30L22 34L10.5 30V13.5Z" fill={onGold} />
        <Path d="M10.5 17.7L22 21.3L33.5 17.7" stroke={gold} strokeWidth={2} />
        <Path
          d="M10.5 13.5L22 17L33.5 13.5M22 17V34"
          stroke={gold}
          strokeWidth={0.5}
        />
        <Path d="M26.5 24L30 22.9V29L26.5 30.2Z" fill={gold} />
      </Svg>
    </View>
  );
}

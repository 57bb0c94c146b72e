import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Path} from 'react-native-svg';
import {Box, Text} from '../../components';
import {toRadians} from '../../model/geo/angle';
import {useTheme} from '../../theme';
import {DialLayer, RIM_RADIUS} from './DialLayer';

interface CompassRoseProps {
  /** Points for each view box unit. */
  scale: number;
}

const CARDINALS = ['n', 'e', 's', 'w'] as const;
const TICK_OUTER_RADIUS = RIM_RADIUS - 9;
const LABEL_INSET = 50;

function createTickPath(stepDegrees: number, length: number): string {
  return Array.from({length: 360 / stepDegrees}, (_, index) => {
    const x = Math.sin(toRadians(index * stepDegrees));
    const y = Math.cos(toRadians(index * stepDegrees));
    return `M${x * TICK_OUTER_RADIUS} ${y * TICK_OUTER_RADIUS}l${-x * length} ${-y * length}`;
  }).join('');
}

const MINOR_TICK_PATH = createTickPath(5, 6);
const MAJOR_TICK_PATH = createTickPath(30, 12);

/** The ticks and the cardinal labels, with north at the top. */
export function CompassRose({scale}: CompassRoseProps): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <>
      <DialLayer>
        <Path d={MINOR_TICK_PATH} stroke={colors.outline} strokeWidth={1} />
        <Path
          d={MAJOR_TICK_PATH}
          stroke={colors.text}
          strokeWidth={2}
          strokeLinecap="round"
        />
      </DialLayer>
      {CARDINALS.map((cardinal, index) => (
        <Box
          key={cardinal}
          aria-hidden
          alignItems="center"
          style={[
            StyleSheet.absoluteFill,
            {
              paddingTop: LABEL_INSET * scale,
              transform: [{rotate: `${index * 90}deg`}],
            },
          ]}>
          <Text
            variant={cardinal === 'n' ? 'strong' : 'small'}
            color={cardinal === 'n' ? 'text' : 'textMuted'}
            allowFontScaling={false}>
            {t(`qibla.cardinals.${cardinal}`)}
          </Text>
        </Box>
      ))}
    </>
  );
}

import {type ReactNode, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {Box, type BoxProps} from './Box';
import {ListGroup} from './ListGroup';
import {Row} from './Row';

const PULSE_DURATION_MS = 900;

/** Pulses its SkeletonBlocks and announces them as one loading indicator. */
export function Skeleton({children}: {children: ReactNode}): ReactNode {
  const {t} = useTranslation();
  const opacity = useSharedValue(0.55);
  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(1, {duration: PULSE_DURATION_MS}), -1, true),
    );
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={pulseStyle}>
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock(props: BoxProps): ReactNode {
  return (
    <Box height={12} borderRadius="mark" backgroundColor="border" {...props} />
  );
}

/** The shape of a ListGroup whose rows have an icon, a title and a subtitle. */
export function SkeletonList({rowCount}: {rowCount: number}): ReactNode {
  return (
    <Skeleton>
      <ListGroup>
        {Array.from({length: rowCount}, (_, index) => (
          <Row key={index} gap="md" paddingVertical="sm">
            <SkeletonBlock width={36} height={36} borderRadius="tile" />
            <Box flex={1} gap="sm">
              <SkeletonBlock width="45%" />
              <SkeletonBlock width="70%" height={8} />
            </Box>
          </Row>
        ))}
      </ListGroup>
    </Skeleton>
  );
}

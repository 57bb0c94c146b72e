import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {Box, Text} from '../../components';
import {useFormatter} from '../../hooks/useFormatter';
import {useNow} from '../../hooks/useNow';
import {MS_PER_SECOND} from '../../model/calendar/duration';
import {getMaxFontScale, useTheme} from '../../theme';

interface CountdownProps {
  target: Date;
}

const DIGIT_WIDTH_POINTS = {en: 29, ar: 25};

export function Countdown({target}: CountdownProps): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {direction} = useTheme();
  const {fontScale} = useWindowDimensions();
  const now = useNow(MS_PER_SECOND);
  const remainingSeconds = Math.max(
    0,
    (target.getTime() - now.getTime()) / MS_PER_SECOND,
  );
  // Both fonts have proportional digits, so fixed cells keep the line from shifting.
  const digitWidth =
    DIGIT_WIDTH_POINTS[formatter.language] *
    Math.min(fontScale, getMaxFontScale('display'));
  return (
    <Box
      accessible
      role="timer"
      aria-label={t('today.timeLeft', {
        duration: formatter.formatDuration(Math.ceil(remainingSeconds / 60)),
      })}
      flexDirection={direction === 'rtl' ? 'row-reverse' : 'row'}>
      {[...formatter.formatCountdown(remainingSeconds)].map(
        (character, index) => (
          <Box key={index} width={character === ':' ? undefined : digitWidth}>
            <Text variant="display" color="onSky" align="center">
              {character}
            </Text>
          </Box>
        ),
      )}
    </Box>
  );
}

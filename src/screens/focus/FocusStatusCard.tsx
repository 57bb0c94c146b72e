import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Box,
  GradientCard,
  Icon,
  Pill,
  PressableBox,
  Row,
  SwitchTrack,
  Text,
} from '../../components';
import {useEndFocusWindows} from '../../hooks/focus/useFocusState';
import type {ActiveFocus, FocusState} from '../../model/focus';
import type {CalculationSettings} from '../../model/schedule';
import {MIN_TOUCH_SIZE, useIsNarrowLayout} from '../../theme';
import {Countdown} from '../today/Countdown';
import {DayTimeline} from './DayTimeline';
import {FOCUS_STATUS_ICONS} from './statusIcons';
import {useFocusText} from './useFocusText';

interface FocusStatusCardProps {
  state: FocusState;
  calculation: CalculationSettings;
  isEnabled: boolean;
  onEnabledChange: (isEnabled: boolean) => void;
}

const STATUS_GRADIENTS = {
  off: 'neutral',
  scheduled: 'green',
  active: 'night',
} as const;

export function FocusStatusCard({
  state,
  calculation,
  isEnabled,
  onEnabledChange,
}: FocusStatusCardProps): ReactNode {
  const {t} = useTranslation();
  const {describeState} = useFocusText();
  const isNarrow = useIsNarrowLayout();
  const isOff = state.status === 'off';
  return (
    <GradientCard
      gradient={STATUS_GRADIENTS[state.status]}
      padding="lg"
      gap="lg">
      <Row gap="md">
        {!isNarrow && (
          <Icon
            icon={FOCUS_STATUS_ICONS[state.status]}
            color={isOff ? 'onSkyMuted' : 'goldSoft'}
            size={28}
          />
        )}
        <Box flex={1} gap="xxs" aria-live="polite">
          <Text role="heading" variant="heading" color="onSky">
            {t(`focus.status.${state.status}`)}
          </Text>
          <Text variant="small" color="onSky">
            {describeState(state)}
          </Text>
        </Box>
        <PressableBox
          role="switch"
          aria-label={t('focus.title')}
          aria-checked={isEnabled}
          onPress={() => onEnabledChange(!isEnabled)}
          minHeight={MIN_TOUCH_SIZE}
          justifyContent="center">
          <SwitchTrack isOn={isEnabled} isOnSky />
        </PressableBox>
      </Row>
      {state.status === 'active' && <RemainingTime activeFocus={state} />}
      <DayTimeline calculation={calculation} isOff={isOff} />
    </GradientCard>
  );
}

function RemainingTime({activeFocus}: {activeFocus: ActiveFocus}): ReactNode {
  const {t} = useTranslation();
  const endWrite = useEndFocusWindows();
  return (
    <Box>
      <Text variant="caption" color="onSkyMuted">
        {t('focus.timeLeft')}
      </Text>
      <Row flexWrap="wrap" justifyContent="space-between">
        <Countdown target={activeFocus.endsAt} />
        <Pill
          tone="gold"
          label={t('focus.endNow')}
          onPress={() => endWrite.mutate(activeFocus.activeWindows)}
        />
      </Row>
    </Box>
  );
}

import type {TFunction} from 'i18next';
import {type ReactNode, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {useStore} from 'zustand';
import {Box, Text} from '../../components';
import type {GuidanceStore} from '../../hooks/qibla/useGuidanceStore';
import type {Guidance} from '../../model/qibla/guidance';
import {useIsNarrowLayout} from '../../theme';

interface TurnPromptProps {
  store: GuidanceStore;
}

function describeTurn(guidance: Guidance | null, t: TFunction): string {
  if (guidance === null) {
    return t('qibla.searching');
  }
  const {isAligned, turnDegrees} = guidance;
  if (isAligned) {
    return t('qibla.aligned');
  }
  return t(turnDegrees > 0 ? 'qibla.turnRight' : 'qibla.turnLeft', {
    angle: t('qibla.degrees', {count: Math.abs(turnDegrees)}),
  });
}

export function TurnPrompt({store}: TurnPromptProps): ReactNode {
  const {t} = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const prompt = useStore(store, guidance => describeTurn(guidance, t));
  const degrees = useStore(store, guidance => guidance?.headingDegrees);
  const isAligned = useStore(store, guidance => guidance?.isAligned);

  useEffect(() => {
    if (isAligned) {
      AccessibilityInfo.announceForAccessibility(t('qibla.aligned'));
    }
  }, [isAligned, t]);

  return (
    <Box accessible paddingVertical={isNarrow ? 'none' : 'md'}>
      <Text
        variant={isNarrow ? 'subtitle' : 'title'}
        color={isAligned ? 'primary' : 'text'}
        align="center">
        {prompt}
      </Text>
      <Text color="textMuted" align="center">
        {degrees === undefined
          ? t('qibla.searchingDetail')
          : t('qibla.heading', {angle: t('qibla.degrees', {count: degrees})})}
      </Text>
    </Box>
  );
}

import CirclePause from 'lucide-react-native/icons/circle-pause';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Box, Button, Card, Icon, Text} from '../../components';
import {useConfiguration} from '../../hooks/useConfiguration';
import {findCurrentOrNextPause} from '../../model/progress/pauseRules';
import type {TodayProps} from '../shared/todayProps';
import {describePause} from './describePause';
import {ResumeDialog} from './ResumeDialog';

export function PauseBanner({today}: TodayProps): ReactNode {
  const {t} = useTranslation();
  const {trackingPauses} = useConfiguration();
  const pause = findCurrentOrNextPause(trackingPauses, today);
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  return (
    <>
      {pause && (
        <Card
          flexDirection="row"
          alignItems="center"
          gap="sm"
          padding="none"
          paddingStart="lg">
          <Icon icon={CirclePause} color="textMuted" size={18} />
          <Box flex={1} paddingVertical="xs">
            <Text variant="small" color="textMuted">
              {describePause(pause, today, t)}
            </Text>
          </Box>
          <Button
            label={t('progress.pause.resume')}
            variant="link"
            isCompact
            onPress={() => setIsDialogVisible(true)}
          />
        </Card>
      )}
      <ResumeDialog
        isVisible={isDialogVisible}
        pause={pause}
        today={today}
        onClose={() => setIsDialogVisible(false)}
      />
    </>
  );
}

import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Box, Button, Card, Dialog, Icon, Text} from '../../components';
import {useConfiguration} from '../../hooks/useConfiguration';
import {findActivePause} from '../../model/progress/pauseRules';
import type {TodayProps} from '../shared/todayProps';
import {useResumeActions} from './useResumeActions';

export function PauseBanner({today}: TodayProps): ReactNode {
  const {t} = useTranslation();
  const pause = findActivePause(useConfiguration().trackingPauses, today);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const resumeActions = useResumeActions(pause, today, closeDialog);

  function closeDialog(): void {
    setIsDialogVisible(false);
  }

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
              {pause.endDate === today
                ? t('progress.pause.resumesTomorrow')
                : t('progress.pause.active')}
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
      <Dialog
        isVisible={isDialogVisible}
        icon={CirclePlay}
        title={t('progress.pause.resumeTitle')}
        message={t('progress.pause.resumeMessage')}
        actions={resumeActions}
        onClose={closeDialog}
      />
    </>
  );
}

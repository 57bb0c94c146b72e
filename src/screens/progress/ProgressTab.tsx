import {useNavigation} from '@react-navigation/native';
import Sprout from 'lucide-react-native/icons/sprout';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Box,
  ListGroup,
  Skeleton,
  SkeletonBlock,
  StatusMessage,
  TabScreen,
} from '../../components';
import {useProgressSummary} from '../../hooks/progress/useProgressSummary';
import {CompletionCard} from './CompletionCard';
import {InsightsSection} from './InsightsSection';
import {PauseSettingsRow} from './PauseSettingsRow';
import {StreakCard} from './StreakCard';

export function ProgressTab(): ReactNode {
  const {t} = useTranslation();
  return (
    <TabScreen title={t('common.tabs.ProgressTab')}>
      <ProgressContent />
    </TabScreen>
  );
}

function ProgressContent(): ReactNode {
  const summary = useProgressSummary();
  if (summary === undefined) {
    return <ProgressSkeleton />;
  }
  if (summary === null) {
    return <FirstLogCard />;
  }
  return (
    <>
      <StreakCard streaks={summary.streaks} currentDay={summary.currentDay} />
      <CompletionCard recentDays={summary.recentDays} />
      <InsightsSection insights={summary.insights} />
      <ListGroup>
        <PauseSettingsRow />
      </ListGroup>
    </>
  );
}

function FirstLogCard(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <StatusMessage
      icon={Sprout}
      skyPhase="morning"
      title={t('progress.empty.title')}
      message={t('progress.empty.message')}
      actions={[
        {
          label: t('progress.empty.action'),
          onPress: () => navigation.navigate('MainTabs', {screen: 'TodayTab'}),
        },
      ]}
    />
  );
}

function ProgressSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Box gap="md">
        <SkeletonBlock height={176} borderRadius="card" />
        <SkeletonBlock height={312} borderRadius="card" />
      </Box>
    </Skeleton>
  );
}

import Bell from 'lucide-react-native/icons/bell';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionList, ListGroup, ListRow} from '../../components';
import {useCompleteOnboarding} from '../../hooks/settings/useCompleteOnboarding';
import {StepLayout} from './StepLayout';
import type {StepProps} from './stepRoutes';

export function RemindersStep({
  navigation,
  route,
}: StepProps<'RemindersStep'>): ReactNode {
  const {t} = useTranslation();
  const completion = useCompleteOnboarding();
  const {calculation} = route.params;
  return (
    <StepLayout
      stepNumber={3}
      sky={{phase: 'dusk', arcFraction: 0.14}}
      onBack={navigation.goBack}
      title={t('onboarding.remindersTitle')}
      message={t('onboarding.remindersMessage')}
      footer={
        <ActionList
          actions={[
            {
              label: t('onboarding.allowReminders'),
              isLoading: completion.isPending,
              onPress: () =>
                completion.mutate({
                  calculation,
                  shouldRequestNotifications: true,
                }),
            },
            {
              label: t('common.notNow'),
              variant: 'muted',
              onPress: () =>
                completion.mutate({
                  calculation,
                  shouldRequestNotifications: false,
                }),
            },
          ]}
        />
      }>
      <ListGroup>
        <ListRow
          icon={Bell}
          title={t('onboarding.adhanTitle')}
          subtitle={t('onboarding.adhanMessage')}
        />
        <ListRow
          icon={CircleCheck}
          title={t('onboarding.checkInTitle')}
          subtitle={t('onboarding.checkInMessage')}
        />
      </ListGroup>
    </StepLayout>
  );
}

import {useNavigation} from '@react-navigation/native';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Box,
  Screen,
  Skeleton,
  SkeletonBlock,
  StatusMessage,
} from '../../components';
import {usePremiumGate} from '../../hooks/entitlement/usePremiumGate';
import {useFocusAccess} from '../../hooks/focus/useFocusAccess';
import {useFocusState} from '../../hooks/focus/useFocusState';
import {useConfiguration} from '../../hooks/useConfiguration';
import {getAccessPlatform} from '../../model/focus';
import {NoLocationCard} from '../shared/NoLocationCard';
import {PremiumLock} from '../shared/PremiumLock';
import {FocusForm} from './FocusForm';
import {FocusHero} from './FocusHero';

/** The status card, the apps row, the prayers, the days and the margins. */
const SKELETON_HEIGHTS_POINTS = [127, 54, 100, 134, 136];

export function FocusSetupScreen(): ReactNode {
  const {t} = useTranslation();
  return (
    <Screen title={t('focus.title')}>
      <SetupContent />
    </Screen>
  );
}

function SetupContent(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {calculation, focusConfig} = useConfiguration();
  const {hasPremium} = usePremiumGate();
  const {data: access, isPending} = useFocusAccess();
  const state = useFocusState();

  // Comes before the lock, which would offer Premium for a feature that cannot run.
  if (access?.status === 'unsupported') {
    return (
      <StatusMessage
        tone="attention"
        icon={Smartphone}
        title={t('focus.offReasons.unsupported')}
        message={t(`focus.unsupportedMessage.${getAccessPlatform(access)}`)}
        actions={[{label: t('common.done'), onPress: navigation.goBack}]}
      />
    );
  }
  if (!hasPremium) {
    return (
      <>
        <FocusHero />
        <PremiumLock
          title={t('focus.offReasons.locked')}
          message={t(
            focusConfig.enabled ? 'focus.lapsedMessage' : 'focus.lockedMessage',
          )}
        />
      </>
    );
  }
  if (calculation === null) {
    return (
      <>
        <FocusHero />
        <NoLocationCard title={t('focus.offReasons.noLocation')} />
      </>
    );
  }
  if (isPending || state === undefined) {
    return (
      <Skeleton>
        <Box gap="md">
          {SKELETON_HEIGHTS_POINTS.map(height => (
            <SkeletonBlock key={height} height={height} borderRadius="card" />
          ))}
        </Box>
      </Skeleton>
    );
  }
  return <FocusForm state={state} access={access} calculation={calculation} />;
}

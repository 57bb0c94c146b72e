import {
  completeOnboarding,
  type OnboardingChoices,
} from '../../services/settings/completeOnboarding';
import {useWrite, type Write} from '../useWrite';

export function useCompleteOnboarding(): Write<OnboardingChoices> {
  return useWrite(completeOnboarding);
}

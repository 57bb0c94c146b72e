import {
  getCalculationFields,
  getLocationFields,
  type NamedCalculationSettings,
} from '../../model/settings/settings';
import type {Services} from '../Services';
import {saveSettings} from './saveSettings';

export interface OnboardingChoices {
  /** Null when the user postponed the location. */
  calculation: NamedCalculationSettings | null;
  shouldRequestNotifications: boolean;
}

export async function completeOnboarding(
  services: Services,
  {calculation, shouldRequestNotifications}: OnboardingChoices,
): Promise<void> {
  const canNotify =
    shouldRequestNotifications &&
    (await services.notifier.requestPermission()) === 'granted';
  await saveSettings(services, {
    ...(calculation && {
      ...getLocationFields(calculation.location),
      ...getCalculationFields(calculation),
    }),
    adhanEnabled: canNotify,
    checkInEnabled: canNotify,
    onboarded: true,
  });
}

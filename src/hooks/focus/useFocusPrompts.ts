import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../contexts/ServicesContext';
import type {FocusGrant, SystemAccess} from '../../model/focus';
import {saveAppSelection} from '../../services/focus/focusOperations';
import {showToast} from '../../stores/toastStore';
import {useConfiguration} from '../useConfiguration';
import {useWrite} from '../useWrite';
import {useFocusAccess, useRefreshFocus} from './useFocusAccess';

export interface FocusPrompts {
  /** True while a system prompt, settings page or the picker is open. */
  isPrompting: boolean;
  /** False when no app is selected, or a loss of access voided the selection. */
  hasValidSelection: boolean;
  pickApps: () => void;
  /** Continues to the picker once access is complete, unless the selection is valid. */
  requestGrant: (
    grant: FocusGrant,
    onAnswered?: (access: SystemAccess) => void,
  ) => void;
}

/** The steps of Setup that the system presents. */
export function useFocusPrompts(): FocusPrompts {
  const {t} = useTranslation();
  const {focusShield} = useServices();
  const {focusConfig, language} = useConfiguration();
  const refreshFocus = useRefreshFocus();
  const selectionWrite = useWrite(saveAppSelection);
  // The picker would return voided tokens as part of the new selection.
  const selectionToken = useFocusAccess().data?.isSelectionRevoked
    ? ''
    : focusConfig.appSelectionToken;
  const hasValidSelection = selectionToken !== '';

  const picker = useMutation({
    mutationFn: () =>
      focusShield.pickApps(selectionToken, {
        title: t('focus.apps.title'),
        searchHint: t('focus.apps.search'),
        noResults: t('focus.apps.noResults'),
        doneButton: t('common.done'),
        cancelButton: t('common.cancel'),
        isRightToLeft: language === 'ar',
      }),
    onSuccess: async selection => {
      if (selection !== null) {
        // Each mutation shows its own failure.
        await Promise.allSettled([selectionWrite.mutateAsync(selection)]);
        refreshFocus();
      }
    },
    onError: () => showToast({message: t('focus.apps.failed'), tone: 'error'}),
  });

  const request = useMutation({
    mutationFn: (grant: FocusGrant) => focusShield.requestAccess(grant),
    onSuccess: async ({status}) => {
      refreshFocus();
      if (status === 'granted' && !hasValidSelection) {
        await Promise.allSettled([picker.mutateAsync()]);
      }
    },
    onError: (_error, grant) =>
      showToast({
        message:
          grant === 'screenTime'
            ? t('focus.access.promptFailed')
            : t('focus.access.settingsFailed', {
                name: t(`focus.grants.${grant}.title`),
              }),
        tone: 'error',
      }),
  });

  return {
    isPrompting: request.isPending || picker.isPending,
    hasValidSelection,
    pickApps: () => picker.mutate(),
    requestGrant: (grant, onAnswered) =>
      request.mutate(grant, {onSuccess: onAnswered}),
  };
}

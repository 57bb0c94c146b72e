import Lock from 'lucide-react-native/icons/lock';
import Shield from 'lucide-react-native/icons/shield';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pill} from '../../components';
import {useFocusEntryPoint} from '../../hooks/focus/useFocusEntryPoint';
import {FOCUS_STATUS_ICONS} from './statusIcons';

/** Shows only the feature's name until the status is known. */
export function FocusChip(): ReactNode {
  const {t} = useTranslation();
  const {status, isLocked, openSetup} = useFocusEntryPoint();
  const label = status
    ? t('focus.chip', {status: t(`focus.status.${status}`)})
    : t('focus.title');
  return (
    <Pill
      tone={status === 'active' ? 'gold' : 'sky'}
      icon={status ? FOCUS_STATUS_ICONS[status] : Shield}
      trailingIcon={isLocked ? Lock : undefined}
      label={label}
      accessibilityLabel={
        isLocked ? t('common.lockedLabel', {name: label}) : label
      }
      onPress={openSetup}
    />
  );
}

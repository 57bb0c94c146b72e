import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog} from '../../components';
import {useRemovePrayerLog} from '../../hooks/logging/usePrayerLogs';
import {useFormatter} from '../../hooks/useFormatter';
import {useLastPresentValue} from '../../hooks/useLastPresentValue';
import type {PrayerKey} from '../../model/logging/prayerLog';
import {PRAYER_ICONS} from '../shared/prayerIcons';

interface RemoveLogDialogProps {
  /** Null hides the dialog. */
  prayerKey: PrayerKey | null;
  onEdit: (key: PrayerKey) => void;
  onClose: () => void;
}

export function RemoveLogDialog({
  prayerKey,
  onEdit,
  onClose,
}: RemoveLogDialogProps): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const removal = useRemovePrayerLog();
  const key = useLastPresentValue(prayerKey);
  if (key === null) {
    return null;
  }
  return (
    <Dialog
      isVisible={prayerKey !== null}
      icon={PRAYER_ICONS[key.prayer]}
      title={t('today.log.removeTitle', {
        prayer: formatter.formatPrayerName(key.prayer, key.date),
      })}
      message={t('today.log.removeMessage')}
      actions={[
        {
          label: t('today.log.remove'),
          variant: 'danger',
          onPress: () => removal.mutate(key, {onSuccess: onClose}),
        },
        {label: t('common.edit'), onPress: () => onEdit(key)},
      ]}
      onClose={onClose}
    />
  );
}

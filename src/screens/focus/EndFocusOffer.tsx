import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {type ReactNode, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog} from '../../components';
import {
  useEndFocusWindows,
  useFocusState,
} from '../../hooks/focus/useFocusState';
import {useFormatter} from '../../hooks/useFormatter';
import {useLastPresentValue} from '../../hooks/useLastPresentValue';
import {isSamePrayer, type PrayerKey} from '../../model/logging/prayerLog';
import {useFocusText} from './useFocusText';

interface EndFocusOfferProps {
  /** The prayer that was logged last. */
  loggedKey: PrayerKey | null;
  onClose: () => void;
}

/** Offers to end the current window when its prayer has just been logged. */
export function EndFocusOffer({
  loggedKey,
  onClose,
}: EndFocusOfferProps): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {formatTime} = useFocusText();
  const state = useFocusState();
  const endWrite = useEndFocusWindows();
  const isOffered =
    loggedKey !== null &&
    state?.status === 'active' &&
    isSamePrayer(loggedKey, state.currentWindow);
  const activeFocus = useLastPresentValue(isOffered ? state : null);

  // Releases `loggedKey`, so that a window that becomes active later brings no offer.
  const isKeyObsolete = loggedKey !== null && state !== undefined && !isOffered;
  useEffect(() => {
    if (isKeyObsolete) {
      onClose();
    }
  }, [isKeyObsolete, onClose]);

  if (activeFocus === null) {
    return null;
  }
  const {currentWindow, activeWindows, endsAt} = activeFocus;
  return (
    <Dialog
      isVisible={isOffered}
      icon={ShieldCheck}
      title={t('focus.offer.title', {
        prayer: formatter.formatPrayerName(
          currentWindow.prayer,
          currentWindow.date,
        ),
      })}
      message={t('focus.offer.message', {time: formatTime(endsAt)})}
      actions={[
        {
          label: t('focus.endNow'),
          onPress: () => endWrite.mutate(activeWindows),
        },
      ]}
      closeLabel={t('focus.offer.keep')}
      onClose={onClose}
    />
  );
}

import type {ReactNode} from 'react';
import type {PrayerKey} from '../../model/logging/prayerLog';

interface EndFocusOfferProps {
  /** The prayer that was logged last. */
  loggedKey: PrayerKey | null;
  onClose: () => void;
}

export function EndFocusOffer(_props: EndFocusOfferProps): ReactNode {
  return null;
}

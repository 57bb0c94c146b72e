import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import MoonStar from 'lucide-react-native/icons/moon-star';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomSheet} from '../../../components';
import {useFormatter} from '../../../hooks/useFormatter';
import {useLastPresentValue} from '../../../hooks/useLastPresentValue';
import type {LedgerProps} from '../ledgerProps';
import {formatPeriodDay, formatPeriodRange} from '../period/formatPeriod';
import {FastForm, type FastFormRequest} from './FastForm';

interface FastSheetProps extends LedgerProps {
  /** Null hides the sheet. */
  request: FastFormRequest | null;
  onClose: () => void;
}

export function FastSheet({request, ...formProps}: FastSheetProps): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const lastRequest = useLastPresentValue(request);
  if (lastRequest === null) {
    return null;
  }
  const {mode, fast} = lastRequest;
  const {period, onClose} = formProps;
  return (
    <BottomSheet
      isVisible={request !== null}
      icon={mode === 'makeUp' ? CalendarCheck : MoonStar}
      title={t(`ramadan.fast.${mode}`)}
      subtitle={
        fast
          ? formatPeriodDay(fast.date, period, formatter)
          : formatPeriodRange(period, formatter)
      }
      onClose={onClose}>
      <FastForm
        key={`${mode}:${fast?.id}`}
        request={lastRequest}
        {...formProps}
      />
    </BottomSheet>
  );
}

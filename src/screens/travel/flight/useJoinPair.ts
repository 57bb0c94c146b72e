import {useTranslation} from 'react-i18next';
import {useIsNarrowLayout} from '../../../theme';

/** Returns a function that puts two phrases on one line, or on two in a narrow layout. */
export function useJoinPair(): (first: string, second: string) => string {
  const {t} = useTranslation();
  const isNarrow = useIsNarrowLayout();
  return (first, second) =>
    isNarrow ? `${first}\n${second}` : t('travel.flight.pair', {first, second});
}

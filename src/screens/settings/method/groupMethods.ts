import type {Formatter} from '../../../i18n/formatter';
import {normalizeSearchText} from '../../../model/input/searchText';
import {type Method, METHODS} from '../../../model/schedule';

const GENERAL_METHODS: readonly Method[] = [
  'MWL',
  'Makkah',
  'Egypt',
  'Karachi',
  'ISNA',
  'Moonsighting',
  'Tehran',
  'Jafari',
];

/** The presets other than `suggestedMethod`. `general` starts with `leadingMethod`; `national` is sorted by name. */
export function groupMethods(
  suggestedMethod: Method,
  leadingMethod: Method,
  {t}: Formatter,
): {general: Method[]; national: Method[]} {
  const isListed = (method: Method): boolean =>
    method !== suggestedMethod && method !== 'Custom';
  const getSortKey = (method: Method): string =>
    normalizeSearchText(t(`calculation.methods.${method}.name`));
  const general = [...new Set([leadingMethod, ...GENERAL_METHODS])];
  return {
    general: general.filter(isListed),
    national: METHODS.filter(
      method => isListed(method) && !general.includes(method),
    ).sort((first, second) =>
      getSortKey(first) < getSortKey(second) ? -1 : 1,
    ),
  };
}

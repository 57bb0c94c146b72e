import {useMemo} from 'react';
import {Formatter} from '../i18n/formatter';
import {useConfiguration} from './useConfiguration';

export function useFormatter(): Formatter {
  const {language, device} = useConfiguration();
  return useMemo(
    () => new Formatter(language, device.uses24HourClock),
    [language, device.uses24HourClock],
  );
}

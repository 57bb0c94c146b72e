import {useEffect} from 'react';
import {useConfiguration} from '../useConfiguration';
import {useFlag} from '../useFlag';

interface TimeZoneChange {
  /** Whether the phone has moved to a zone other than the location's since the last acknowledgement. */
  hasChanged: boolean;
  acknowledgeChange: () => void;
}

export function useTimeZoneChange(): TimeZoneChange {
  const {device, settings} = useConfiguration();
  const {value: knownZone, setValue: setKnownZone} = useFlag('deviceTimeZone');
  const isNewZone = knownZone !== undefined && knownZone !== device.timeZone;
  // The first zone seen, and a return to the location's zone, need no offer.
  const isExpected =
    knownZone === null || device.timeZone === settings.timezone;

  useEffect(() => {
    if (isNewZone && isExpected) {
      setKnownZone(device.timeZone);
    }
  }, [isNewZone, isExpected, device.timeZone, setKnownZone]);

  return {
    hasChanged: isNewZone && !isExpected,
    acknowledgeChange: () => setKnownZone(device.timeZone),
  };
}

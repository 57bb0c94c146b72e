import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListGroup, SwitchRow} from '../../../components';
import {useFormatter} from '../../../hooks/useFormatter';
import type {MosqueFit} from '../../../model/schedule';

interface IshaIntervalSwitchProps {
  fit: MosqueFit;
  onChange: (fit: MosqueFit) => void;
}

/** Renders nothing unless the entered day leaves Isha's rule ambiguous. */
export function IshaIntervalSwitch({
  fit,
  onChange,
}: IshaIntervalSwitchProps): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  if (fit.ishaAlternatives === null) {
    return null;
  }
  const {intervalMinutes, interval, angle} = fit.ishaAlternatives;
  return (
    <ListGroup>
      <SwitchRow
        title={t('settings.mosque.fixedIsha', {
          duration: formatter.formatMinutes(intervalMinutes),
        })}
        subtitle={t('settings.mosque.fixedIshaHint')}
        isOn={fit.settings === interval}
        onChange={isOn => onChange({...fit, settings: isOn ? interval : angle})}
      />
    </ListGroup>
  );
}

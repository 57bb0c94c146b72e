import MapPin from 'lucide-react-native/icons/map-pin';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomSheet, Button, ListGroup, SwitchRow} from '../../../components';
import type {RelocationFlow} from '../../../hooks/settings/useRelocation';
import {useFormatter} from '../../../hooks/useFormatter';
import {useLastPresentValue} from '../../../hooks/useLastPresentValue';
import type {Formatter} from '../../../i18n/formatter';
import {toggleSelection} from '../../../model/input/selection';
import {suggestCalculationSettings} from '../../../model/schedule';
import {
  applyRelocation,
  type Relocation,
  type RelocationChange,
} from '../../../model/settings/relocation';
import {SchedulePreview} from '../../shared/SchedulePreview';

interface RelocationSheetProps {
  /** Null hides the sheet. */
  relocation: Relocation | null;
  onConfirm: RelocationFlow['confirmRelocation'];
  onClose: () => void;
}

interface RelocationChoicesProps {
  relocation: Relocation;
  onConfirm: RelocationFlow['confirmRelocation'];
}

function describeChange(
  change: RelocationChange,
  {origin, destination}: Relocation,
  formatter: Formatter,
): {title: string; subtitle: string} {
  const {t} = formatter;
  const current = origin.calculation;
  const {method, madhab} = suggestCalculationSettings(destination);
  switch (change) {
    case 'profile':
      return {
        title: t('settings.relocation.profile'),
        subtitle: t('settings.relocation.profileContents'),
      };
    case 'method':
      return {
        title: t('settings.relocation.method', {
          name: t(`calculation.methods.${method}.shortName`),
        }),
        subtitle: t('settings.relocation.replaces', {
          name: t(`calculation.methods.${current.method}.shortName`),
        }),
      };
    case 'madhab':
      return {
        title: t('settings.relocation.madhab', {
          name: t(`calculation.madhabs.${madhab}.name`),
        }),
        subtitle: t('settings.relocation.replaces', {
          name: t(`calculation.madhabs.${current.madhab}.name`),
        }),
      };
    default:
      return {
        title: t(`settings.relocation.${change}`),
        subtitle: t('settings.relocation.setFor', {
          name: formatter.formatLocationName(current.location),
        }),
      };
  }
}

export function RelocationSheet({
  relocation,
  onConfirm,
  onClose,
}: RelocationSheetProps): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const shownRelocation = useLastPresentValue(relocation);
  return (
    shownRelocation && (
      <BottomSheet
        isVisible={relocation !== null}
        icon={MapPin}
        title={t('settings.relocation.title', {
          name: formatter.formatLocationName(shownRelocation.destination),
        })}
        subtitle={t('settings.relocation.logsKept')}
        onClose={onClose}>
        <RelocationChoices relocation={shownRelocation} onConfirm={onConfirm} />
      </BottomSheet>
    )
  );
}

function RelocationChoices({
  relocation,
  onConfirm,
}: RelocationChoicesProps): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {offeredChanges, defaultChanges} = relocation;
  const [acceptedChanges, setAcceptedChanges] = useState(defaultChanges);
  const visibleChanges: RelocationChange[] = acceptedChanges.includes('profile')
    ? ['profile']
    : offeredChanges;
  return (
    <>
      <SchedulePreview
        calculation={applyRelocation(relocation, acceptedChanges).calculation}
      />
      <ListGroup>
        {visibleChanges.map(change => (
          <SwitchRow
            key={change}
            {...describeChange(change, relocation, formatter)}
            isOn={acceptedChanges.includes(change)}
            onChange={() =>
              setAcceptedChanges(changes =>
                toggleSelection(offeredChanges, changes, change),
              )
            }
          />
        ))}
      </ListGroup>
      <Button
        label={t('settings.relocation.confirm')}
        onPress={() => onConfirm(relocation, acceptedChanges)}
      />
    </>
  );
}

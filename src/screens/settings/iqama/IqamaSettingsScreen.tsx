import Users from 'lucide-react-native/icons/users';
import {type ReactNode, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  BottomSheet,
  Box,
  ListGroup,
  ListRow,
  Section,
} from '../../../components';
import {useConfiguration} from '../../../hooks/useConfiguration';
import {useFormatter} from '../../../hooks/useFormatter';
import {useToday} from '../../../hooks/useToday';
import type {Formatter} from '../../../i18n/formatter';
import {type IqamaOffset, PRAYERS} from '../../../model/schedule';
import {createIqamaDraft} from '../../../model/settings/iqamaDraft';
import {
  findIqamaFallback,
  type IqamaPrayer,
  listIqamaDays,
} from '../../../model/settings/iqamaWeek';
import {PRAYER_ICONS} from '../../shared/prayerIcons';
import type {CalculationProps} from '../LocationGate';
import {PreviewLayout} from '../PreviewLayout';
import {FallbackBanner} from './FallbackBanner';
import {IqamaForm} from './IqamaForm';

interface IqamaRowProps extends CalculationProps {
  prayer: IqamaPrayer;
}

const IQAMA_ICONS = {...PRAYER_ICONS, jumuah: Users};

function describeOffset(
  {fixedTime, minutesAfter}: IqamaOffset,
  formatter: Formatter,
): string {
  if (fixedTime !== null) {
    return formatter.t('settings.iqama.fixedSummary', {
      time: formatter.formatClockTime(fixedTime),
    });
  }
  return minutesAfter === 0
    ? formatter.t('settings.iqama.withAdhan')
    : formatter.t('settings.iqama.offsetSummary', {
        duration: formatter.formatMinutes(minutesAfter),
      });
}

export function IqamaSettingsScreen(): ReactNode {
  const {t} = useTranslation();
  return (
    <PreviewLayout title={t('settings.iqama.title')}>
      {calculation => (
        <>
          <Section title={t('settings.iqama.daily')}>
            <ListGroup>
              {PRAYERS.map(prayer => (
                <IqamaRow
                  key={prayer}
                  prayer={prayer}
                  calculation={calculation}
                />
              ))}
            </ListGroup>
          </Section>
          <Section
            title={t('settings.iqama.friday')}
            footnote={t('settings.iqama.jumuahFootnote')}>
            <ListGroup>
              <IqamaRow prayer="jumuah" calculation={calculation} />
            </ListGroup>
          </Section>
        </>
      )}
    </PreviewLayout>
  );
}

function IqamaRow({prayer, calculation}: IqamaRowProps): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {iqamaOffsets} = useConfiguration();
  const today = useToday();
  const [isEditing, setIsEditing] = useState(false);
  const days = useMemo(
    () => listIqamaDays(prayer, iqamaOffsets, today, calculation),
    [prayer, iqamaOffsets, today, calculation],
  );
  const [{adhanAt, iqama}] = days;
  const offset = iqamaOffsets.find(row => row.prayer === prayer);
  const fallback = offset && findIqamaFallback(offset, days);
  const {timeZone} = calculation.location;
  const name = t(`common.prayers.${prayer}`);
  return (
    <>
      <ListRow
        icon={IQAMA_ICONS[prayer]}
        title={name}
        subtitle={offset && describeOffset(offset, formatter)}
        value={
          iqama
            ? formatter.formatTime(iqama.startsAt, timeZone)
            : t('common.none')
        }
        onPress={() => setIsEditing(true)}
      />
      {fallback && (
        <Box paddingBottom="md">
          <FallbackBanner fallback={fallback} timeZone={timeZone} />
        </Box>
      )}
      <BottomSheet
        isVisible={isEditing}
        icon={IQAMA_ICONS[prayer]}
        title={t('settings.iqama.sheetTitle', {name})}
        onClose={() => setIsEditing(false)}>
        <IqamaForm
          prayer={prayer}
          calculation={calculation}
          initialDraft={createIqamaDraft(offset, adhanAt, timeZone)}
          onSaved={() => setIsEditing(false)}
        />
      </BottomSheet>
    </>
  );
}

import SunMoon from 'lucide-react-native/icons/sun-moon';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  BottomSheet,
  ListGroup,
  ListRow,
  RadioRow,
  Text,
} from '../../../components';
import {useSaveSettings} from '../../../hooks/settings/useSaveSettings';
import {useFormatter} from '../../../hooks/useFormatter';
import {useToday} from '../../../hooks/useToday';
import {
  createLocalDate,
  splitLocalDate,
} from '../../../model/calendar/localDate';
import {calculateDaySchedule} from '../../../model/schedule';
import {
  getRuleChanges,
  getSelectedRuleOption,
  listRuleOptions,
  type RuleOption,
} from '../../../model/settings/methodChoice';
import {describeHighLatitudeRule} from '../describeSettings';
import type {CalculationProps} from '../LocationGate';

interface RuleOptionsProps extends CalculationProps {
  onSaved: () => void;
}

export function HighLatitudeRuleRow({
  calculation,
}: CalculationProps): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <ListRow
        icon={SunMoon}
        title={t('settings.highLatitude.title')}
        subtitle={describeHighLatitudeRule(calculation, formatter)}
        onPress={() => setIsChoosing(true)}
      />
      <BottomSheet
        isVisible={isChoosing}
        icon={SunMoon}
        title={t('settings.highLatitude.title')}
        onClose={() => setIsChoosing(false)}>
        <RuleOptions
          calculation={calculation}
          onSaved={() => setIsChoosing(false)}
        />
      </BottomSheet>
    </>
  );
}

/** Compares the rules at the summer solstice, since they agree for most of the year. */
function RuleOptions({calculation, onSaved}: RuleOptionsProps): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const write = useSaveSettings();
  const {method, location} = calculation;
  const selectedOption = getSelectedRuleOption(calculation);
  const solstice = createLocalDate({
    year: splitLocalDate(useToday()).year,
    month: location.latitude < 0 ? 12 : 6,
    day: 21,
  });

  function describeTimes(option: RuleOption): string {
    const {times} = calculateDaySchedule(solstice, {
      ...calculation,
      highLatitudeRule: option === 'methodRule' ? undefined : option,
    });
    return t('settings.highLatitude.times', {
      fajr: formatter.formatTime(times.fajr, location.timeZone),
      isha: formatter.formatTime(times.isha, location.timeZone),
    });
  }

  return (
    <>
      <Text variant="caption" color="textMuted">
        {t('settings.highLatitude.explanation', {
          date: formatter.formatDate(solstice, 'long'),
        })}
      </Text>
      <ListGroup>
        {listRuleOptions(method).map(option => (
          <RadioRow
            key={option}
            title={t(`settings.highLatitude.rules.${option}.name`)}
            subtitle={t(`settings.highLatitude.rules.${option}.description`)}
            value={describeTimes(option)}
            isSelected={option === selectedOption}
            onSelect={() =>
              write.mutate(getRuleChanges(method, option), {onSuccess: onSaved})
            }
          />
        ))}
      </ListGroup>
    </>
  );
}

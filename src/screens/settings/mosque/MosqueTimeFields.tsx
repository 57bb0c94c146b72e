import type {ReactNode} from 'react';
import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Box, Row, TextField} from '../../../components';
import type {MosqueTimesForm} from '../../../hooks/settings/useMosqueTimesForm';
import {useFormatter} from '../../../hooks/useFormatter';
import type {LocalDate} from '../../../model/calendar/localDate';
import {type Prayer, PRAYERS} from '../../../model/schedule';
import {parseTimetableTime} from '../../../model/settings/parseTimetableTime';
import {useIsNarrowLayout, useIsLargeText} from '../../../theme';
import {DateTimeField} from '../../shared/DateTimeField';
import {PRAYER_ICONS} from '../../shared/prayerIcons';

/** Wide enough for any printed timetable, and within the Umm al-Qura calendar's table. */
const DATE_BOUNDS = {minimumDate: '1970-01-01', maximumDate: '2099-12-31'};

export function MosqueTimeFields({
  form,
  date,
  expectedTimes,
  submitForm,
}: MosqueTimesForm): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const isNarrow = useIsNarrowLayout();
  const fieldWidth = useIsLargeText() ? '100%' : '48.5%';

  function changeDate(nextDate: LocalDate): void {
    form.setValue('date', nextDate);
    form.clearErrors();
  }

  /** Shows how the text was read: "512" becomes "5:12 PM". */
  function reformatTime(prayer: Prayer): void {
    const time = parseTimetableTime(
      form.getValues(prayer),
      expectedTimes[prayer],
    );
    if (time !== null) {
      form.setValue(prayer, formatter.formatClockTime(time));
    }
  }

  return (
    <>
      <DateTimeField
        mode="date"
        label={t('settings.mosque.date')}
        value={date}
        initialValue={date}
        onChange={changeDate}
        {...DATE_BOUNDS}
      />
      <Row
        flexWrap="wrap"
        alignItems="flex-start"
        justifyContent="space-between"
        rowGap="md">
        {PRAYERS.map((prayer, index) => {
          const nextPrayer = PRAYERS[index + 1];
          return (
            <Box key={prayer} width={fieldWidth}>
              <Controller
                name={prayer}
                control={form.control}
                render={({field, fieldState}) => (
                  <TextField
                    ref={field.ref}
                    label={formatter.formatPrayerName(prayer)}
                    icon={isNarrow ? undefined : PRAYER_ICONS[prayer]}
                    placeholder={t('settings.mosque.example', {
                      time: formatter.formatShortClockTime(
                        expectedTimes[prayer],
                      ),
                    })}
                    value={field.value}
                    error={fieldState.error?.message}
                    inputMode="decimal"
                    selectTextOnFocus
                    enterKeyHint={nextPrayer ? 'next' : 'done'}
                    submitBehavior="submit"
                    onChangeText={field.onChange}
                    onBlur={() => reformatTime(prayer)}
                    onSubmitEditing={() =>
                      nextPrayer ? form.setFocus(nextPrayer) : submitForm()
                    }
                  />
                )}
              />
            </Box>
          );
        })}
      </Row>
    </>
  );
}

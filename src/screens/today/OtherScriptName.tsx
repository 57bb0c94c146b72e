import type {ReactNode} from 'react';
import {Text} from '../../components';
import {useFormatter} from '../../hooks/useFormatter';
import {Formatter} from '../../i18n/formatter';
import type {PrayerKey} from '../../model/logging/prayerLog';
import {getOtherLanguage} from '../../model/settings/settings';
import {type ColorName, FONT_FAMILIES, type TextVariant} from '../../theme';

interface OtherScriptNameProps extends PrayerKey {
  variant: TextVariant;
  color: ColorName;
}

/** A prayer's Arabic name in the English interface, and its English name in the Arabic one. */
export function OtherScriptName({
  prayer,
  date,
  variant,
  color,
}: OtherScriptNameProps): ReactNode {
  const {language, uses24HourClock} = useFormatter();
  const otherLanguage = getOtherLanguage(language);
  const fontFamily =
    FONT_FAMILIES[otherLanguage === 'ar' ? 'arabic' : 'latin'].regular;
  return (
    <Text
      accessibilityLanguage={otherLanguage}
      variant={variant}
      color={color}
      style={{fontFamily}}>
      {new Formatter(otherLanguage, uses24HourClock).formatPrayerName(
        prayer,
        date,
      )}
    </Text>
  );
}

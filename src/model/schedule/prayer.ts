export const PRAYERS = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;

export type Prayer = (typeof PRAYERS)[number];

export function mapPrayers<Value>(
  getValue: (prayer: Prayer) => Value,
): Record<Prayer, Value> {
  return {
    fajr: getValue('fajr'),
    dhuhr: getValue('dhuhr'),
    asr: getValue('asr'),
    maghrib: getValue('maghrib'),
    isha: getValue('isha'),
  };
}

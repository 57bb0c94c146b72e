import type {LucideIcon} from 'lucide-react-native';
import ClockCheck from 'lucide-react-native/icons/clock-check';
import Equal from 'lucide-react-native/icons/equal';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type {Formatter} from '../../i18n/formatter';
import type {Insights} from '../../model/progress/insights';
import {PRAYER_ICONS} from '../shared/prayerIcons';

interface InsightRow {
  icon: LucideIcon;
  title: string;
  subtitle: string;
}

const PRAYER_INSIGHTS = ['steadiest', 'mostUnlogged'] as const;
const TREND_ICONS = {up: TrendingUp, down: TrendingDown, unchanged: Equal};

/** One row for each insight that the data supports, except the weekday chart. */
export function describeInsights(
  insights: Insights,
  formatter: Formatter,
): InsightRow[] {
  const {t} = formatter;
  const {onTimeShare, weekChange} = insights;
  const rows: InsightRow[] = [];
  for (const name of PRAYER_INSIGHTS) {
    const insight = insights[name];
    if (insight) {
      rows.push({
        icon: PRAYER_ICONS[insight.prayer],
        title: t(`progress.insights.${name}`, {
          prayer: formatter.formatPrayerName(insight.prayer),
        }),
        subtitle: t('progress.insights.prayerDetail', {
          loggedCount: insight.loggedCount,
          days: t('progress.days', {count: insight.dueCount}),
        }),
      });
    }
  }
  if (onTimeShare) {
    rows.push({
      icon: ClockCheck,
      title: t('progress.insights.onTime', {...onTimeShare}),
      subtitle: t('progress.insights.onTimeDetail', {...onTimeShare}),
    });
  }
  if (weekChange) {
    rows.push({
      icon: TREND_ICONS[weekChange.trend],
      title: t(`progress.insights.weekChange.${weekChange.trend}`),
      subtitle: t('progress.insights.weekChangeDetail', {...weekChange}),
    });
  }
  return rows;
}

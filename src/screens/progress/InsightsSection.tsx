import Lock from 'lucide-react-native/icons/lock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListGroup, ListRow, Section} from '../../components';
import {usePremiumGate} from '../../hooks/entitlement/usePremiumGate';
import {useFormatter} from '../../hooks/useFormatter';
import type {Insights} from '../../model/progress/insights';
import {RECENT_DAY_COUNT} from '../../model/progress/summary';
import {describeInsights} from './describeInsights';
import {WeekdayChart} from './WeekdayChart';

interface InsightsSectionProps {
  insights: Insights;
}

export function InsightsSection({insights}: InsightsSectionProps): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {hasPremium, openPaywall} = usePremiumGate();
  const title = t('progress.insights.title');
  const rows = describeInsights(insights, formatter);

  if (!hasPremium || rows.length === 0) {
    const state = hasPremium ? 'pending' : 'locked';
    return (
      <Section title={title}>
        <ListGroup>
          <ListRow
            icon={hasPremium ? Sparkles : Lock}
            title={t(`progress.insights.${state}`)}
            subtitle={t(`progress.insights.${state}Detail`)}
            onPress={hasPremium ? undefined : openPaywall}
          />
        </ListGroup>
      </Section>
    );
  }
  return (
    <Section
      title={title}
      footnote={t('progress.insights.basis', {
        days: t('progress.days', {count: RECENT_DAY_COUNT}),
      })}>
      <ListGroup>
        {rows.map(row => (
          <ListRow key={row.title} {...row} />
        ))}
        {insights.weekdayPattern && (
          <WeekdayChart {...insights.weekdayPattern} />
        )}
      </ListGroup>
    </Section>
  );
}

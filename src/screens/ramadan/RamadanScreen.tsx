import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen, SegmentedControl} from '../../components';
import {usePremiumGate} from '../../hooks/entitlement/usePremiumGate';
import {useFastLedger} from '../../hooks/ramadan/useFastLedger';
import {useRamadanPeriods} from '../../hooks/ramadan/useRamadanPeriods';
import {getRamadanStart} from '../../model/ramadan/period';
import {PremiumLock} from '../shared/PremiumLock';
import {AddFastButton} from './fasts/AddFastButton';
import {FastsSection, FastsSkeleton} from './fasts/FastsSection';
import {PeriodPicker} from './period/PeriodPicker';
import {AddReadingBlockButton} from './quran/AddReadingBlockButton';
import {QuranSection} from './quran/QuranSection';
import {FastRemindersSection} from './reminders/FastRemindersSection';

const SECTIONS = ['fasts', 'reminders', 'quran'] as const;
type SectionName = (typeof SECTIONS)[number];

interface SectionParts {
  content: ReactNode;
  headerAccessory?: ReactNode;
  footer?: ReactNode;
}

export function RamadanScreen(): ReactNode {
  const {t} = useTranslation();
  const [section, setSection] = useState<SectionName>('fasts');
  const {selectedPeriod, activePeriod} = useRamadanPeriods();
  const ledger = useFastLedger();
  const {hasPremium} = usePremiumGate();

  const sectionParts: Record<SectionName, SectionParts> = {
    fasts: ledger
      ? {
          headerAccessory: (
            <PeriodPicker
              variant="period"
              period={selectedPeriod}
              ledger={ledger}
            />
          ),
          content: (
            <FastsSection
              period={selectedPeriod}
              activePeriod={activePeriod}
              ledger={ledger}
            />
          ),
          footer: getRamadanStart(selectedPeriod) <= ledger.today && (
            <AddFastButton period={selectedPeriod} ledger={ledger} />
          ),
        }
      : {content: <FastsSkeleton />},
    reminders: {content: <FastRemindersSection period={activePeriod} />},
    quran: hasPremium
      ? {
          content: <QuranSection period={activePeriod} />,
          footer: <AddReadingBlockButton hijriYear={activePeriod.hijriYear} />,
        }
      : {
          content: (
            <PremiumLock
              skyPhase="dawn"
              title={t('ramadan.quran.title')}
              message={t('ramadan.quran.description')}
            />
          ),
        },
  };
  const {content, headerAccessory, footer} = sectionParts[section];
  return (
    <Screen
      scrollKey={section}
      title={t('ramadan.title')}
      headerAccessory={headerAccessory}
      pinnedHeader={
        <SegmentedControl
          accessibilityLabel={t('ramadan.sectionsLabel')}
          options={SECTIONS.map(value => ({
            value,
            label: t(`ramadan.sections.${value}`),
            isLocked: value === 'quran' && !hasPremium,
          }))}
          value={section}
          onChange={setSection}
        />
      }
      footer={footer}>
      {content}
    </Screen>
  );
}

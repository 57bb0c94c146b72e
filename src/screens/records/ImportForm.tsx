import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Info from 'lucide-react-native/icons/info';
import MoonStar from 'lucide-react-native/icons/moon-star';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  Button,
  ListGroup,
  ListRow,
  Section,
  SwitchRow,
} from '../../components';
import {useFormatter} from '../../hooks/useFormatter';
import type {ImportPreview} from '../../model/records/importPlan';
import {RECORD_KINDS} from '../../model/records/records';

interface ImportFormProps {
  preview: ImportPreview;
  isImporting: boolean;
  onConfirm: (shouldReplacePreferences: boolean) => void;
}

const KIND_ICONS = {
  prayerLogs: CircleCheck,
  missedFasts: MoonStar,
  trackingPauses: CirclePause,
  ramadanPeriods: CalendarDays,
  readingBlocks: BookOpen,
};

export function ImportForm({
  preview: {additions, makeUpConflictCount, hasLocalRecords},
  isImporting,
  onConfirm,
}: ImportFormProps): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  // A phone with no records is a new one, whose owner expects the old settings too.
  const [shouldReplacePreferences, setShouldReplacePreferences] =
    useState(!hasLocalRecords);
  const addedKinds = RECORD_KINDS.filter(kind => additions[kind].length > 0);
  return (
    <>
      {addedKinds.length === 0 ? (
        <Banner
          icon={CircleCheck}
          tone="positive"
          title={t('records.nothingNew')}
        />
      ) : (
        <Section
          title={t('records.willAdd')}
          footnote={t('records.keepsLocal')}>
          <ListGroup>
            {addedKinds.map(kind => (
              <ListRow
                key={kind}
                icon={KIND_ICONS[kind]}
                title={t(`records.kinds.${kind}`)}
                value={formatter.formatNumber(additions[kind].length)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      {makeUpConflictCount > 0 && (
        <Banner
          icon={Info}
          title={t('records.makeUpConflicts', {total: makeUpConflictCount})}
          message={t('records.makeUpConflictsMessage')}
        />
      )}
      <ListGroup>
        <SwitchRow
          title={t('records.replaceSettings')}
          subtitle={t('records.replaceSettingsMessage')}
          isOn={shouldReplacePreferences}
          onChange={setShouldReplacePreferences}
        />
      </ListGroup>
      <Button
        label={t('records.confirmImport')}
        isLoading={isImporting}
        isDisabled={addedKinds.length === 0 && !shouldReplacePreferences}
        onPress={() => onConfirm(shouldReplacePreferences)}
      />
    </>
  );
}

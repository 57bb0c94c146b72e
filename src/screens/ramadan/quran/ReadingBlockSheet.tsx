import BookOpen from 'lucide-react-native/icons/book-open';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomSheet} from '../../../components';
import {useLastPresentValue} from '../../../hooks/useLastPresentValue';
import type {ReadingBlockDraft} from '../../../model/ramadan/readingBlock';
import {ReadingBlockForm} from './ReadingBlockForm';

interface ReadingBlockSheetProps {
  /** Null hides the sheet. */
  draft: ReadingBlockDraft | null;
  onClose: () => void;
}

export function ReadingBlockSheet({
  draft,
  onClose,
}: ReadingBlockSheetProps): ReactNode {
  const {t} = useTranslation();
  const lastDraft = useLastPresentValue(draft);
  return (
    lastDraft && (
      <BottomSheet
        isVisible={draft !== null}
        icon={BookOpen}
        title={t(
          lastDraft.id === null ? 'ramadan.quran.add' : 'ramadan.quran.edit',
        )}
        subtitle={t('ramadan.periodName', {year: lastDraft.hijriYear})}
        onClose={onClose}>
        <ReadingBlockForm
          key={lastDraft.id}
          initialDraft={lastDraft}
          onClose={onClose}
        />
      </BottomSheet>
    )
  );
}

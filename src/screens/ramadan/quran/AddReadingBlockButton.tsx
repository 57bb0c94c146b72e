import Plus from 'lucide-react-native/icons/plus';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components';
import {
  createBlockDraft,
  type ReadingBlockDraft,
} from '../../../model/ramadan/readingBlock';
import {ReadingBlockSheet} from './ReadingBlockSheet';

interface AddReadingBlockButtonProps {
  hijriYear: number;
}

export function AddReadingBlockButton({
  hijriYear,
}: AddReadingBlockButtonProps): ReactNode {
  const {t} = useTranslation();
  const [draft, setDraft] = useState<ReadingBlockDraft | null>(null);
  return (
    <>
      <Button
        label={t('ramadan.quran.add')}
        icon={Plus}
        onPress={() => setDraft(createBlockDraft(hijriYear))}
      />
      <ReadingBlockSheet draft={draft} onClose={() => setDraft(null)} />
    </>
  );
}

import Trash from 'lucide-react-native/icons/trash';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Dialog} from '../../components';

interface DeleteButtonProps {
  /** The group of `ramadan` translations that words the button and its dialog. */
  textGroup: 'fast' | 'quran';
  onDelete: () => void;
}

/** Asks for confirmation before it calls `onDelete`. */
export function DeleteButton({
  textGroup,
  onDelete,
}: DeleteButtonProps): ReactNode {
  const {t} = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(): void {
    setIsConfirming(false);
    onDelete();
  }

  return (
    <>
      <Button
        label={t(`ramadan.${textGroup}.delete`)}
        variant="muted"
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        isVisible={isConfirming}
        icon={Trash}
        tone="danger"
        title={t(`ramadan.${textGroup}.deleteTitle`)}
        message={t(`ramadan.${textGroup}.deleteMessage`)}
        actions={[
          {
            label: t('common.delete'),
            variant: 'danger',
            onPress: confirmDeletion,
          },
        ]}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

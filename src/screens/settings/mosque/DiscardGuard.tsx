import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog} from '../../../components';

interface DiscardGuardProps {
  hasUnsavedChanges: boolean;
}

/** Asks before the enclosing screen closes while `hasUnsavedChanges` is true. */
export function DiscardGuard({
  hasUnsavedChanges,
}: DiscardGuardProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(hasUnsavedChanges, ({data}) =>
    setBlockedAction(data.action),
  );

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction !== null) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <Dialog
      isVisible={blockedAction !== null}
      title={t('common.discardTitle')}
      closeLabel={t('common.keepEditing')}
      onClose={() => setBlockedAction(null)}
      actions={[
        {
          label: t('common.discard'),
          variant: 'danger',
          onPress: discardChanges,
        },
      ]}
    />
  );
}

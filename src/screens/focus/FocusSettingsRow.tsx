import Lock from 'lucide-react-native/icons/lock';
import Shield from 'lucide-react-native/icons/shield';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon, ListRow} from '../../components';
import {useFocusEntryPoint} from '../../hooks/focus/useFocusEntryPoint';

export function FocusSettingsRow(): ReactNode {
  const {t} = useTranslation();
  const {status, isLocked, openSetup} = useFocusEntryPoint();
  const summary = isLocked
    ? {
        value: t('focus.premium'),
        trailing: <Icon icon={Lock} color="textMuted" size={18} />,
      }
    : {value: status && t(`focus.status.${status}`)};
  return (
    <ListRow
      icon={Shield}
      title={t('focus.title')}
      onPress={openSetup}
      {...summary}
    />
  );
}

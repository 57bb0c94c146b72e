import Languages from 'lucide-react-native/icons/languages';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomSheet, ListGroup, ListRow, RadioRow} from '../../components';
import {useSaveSettings} from '../../hooks/settings/useSaveSettings';
import {useConfiguration} from '../../hooks/useConfiguration';
import {LANGUAGES} from '../../model/settings/settings';

export function LanguageRow(): ReactNode {
  const {t} = useTranslation();
  const {settings, language} = useConfiguration();
  const write = useSaveSettings();
  const [isChoosing, setIsChoosing] = useState(false);

  function closeSheet(): void {
    setIsChoosing(false);
  }

  return (
    <>
      <ListRow
        icon={Languages}
        title={t('settings.language.title')}
        value={t(`common.languageNames.${language}`)}
        onPress={() => setIsChoosing(true)}
      />
      <BottomSheet
        isVisible={isChoosing}
        icon={Languages}
        title={t('settings.language.title')}
        onClose={closeSheet}>
        <ListGroup>
          {[null, ...LANGUAGES].map(option => (
            <RadioRow
              key={option ?? 'system'}
              title={
                option === null
                  ? t('settings.language.system')
                  : t(`common.languageNames.${option}`)
              }
              isSelected={option === settings.language}
              onSelect={() =>
                write.mutate({language: option}, {onSuccess: closeSheet})
              }
            />
          ))}
        </ListGroup>
      </BottomSheet>
    </>
  );
}

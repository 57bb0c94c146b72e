import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Section, SegmentedControl} from '../../components';
import {useSaveSettings} from '../../hooks/settings/useSaveSettings';
import {useConfiguration} from '../../hooks/useConfiguration';
import {APPEARANCES} from '../../model/settings/settings';

export function AppearanceSection(): ReactNode {
  const {t} = useTranslation();
  const {settings} = useConfiguration();
  const write = useSaveSettings();
  return (
    <Section title={t('settings.appearance.title')}>
      <SegmentedControl
        accessibilityLabel={t('settings.appearance.title')}
        options={APPEARANCES.map(value => ({
          value,
          label: t(`settings.appearance.${value}`),
        }))}
        value={settings.appearance}
        onChange={appearance => write.mutate({appearance})}
      />
    </Section>
  );
}

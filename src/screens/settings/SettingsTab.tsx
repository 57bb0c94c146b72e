import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListGroup, TabScreen} from '../../components';
import {AboutSection} from '../about/AboutSection';
import {FocusSettingsRow} from '../focus/FocusSettingsRow';
import {PauseSettingsRow} from '../progress/PauseSettingsRow';
import {RecordsSection} from '../records/RecordsSection';
import {ReminderSettingsSection} from '../reminders/ReminderSettingsSection';
import {SubscriptionRow} from '../subscription/SubscriptionRow';
import {AppearanceSection} from './AppearanceSection';
import {LanguageRow} from './LanguageRow';
import {ScheduleSection} from './ScheduleSection';

export function SettingsTab(): ReactNode {
  const {t} = useTranslation();
  return (
    <TabScreen title={t('common.tabs.SettingsTab')}>
      <ScheduleSection />
      <ReminderSettingsSection />
      <AppearanceSection />
      <ListGroup>
        <LanguageRow />
        <SubscriptionRow />
        <FocusSettingsRow />
        <PauseSettingsRow />
      </ListGroup>
      <AboutSection />
      <RecordsSection />
    </TabScreen>
  );
}

import exportFile from '../../test/fixtures/export-v1.json';
import type {Scenario, Scenarios} from './scenario';
import {seedOnboardedUser} from './seeds';

/** Settings, with a document picker that returns a file containing `text`. */
export function createImportScenario(text: string): Scenario {
  return {
    tab: 'SettingsTab',
    prepare: services => {
      services.fakes.documentPicker.file = {name: 'sukun.json', text};
      services.documentPicker = services.fakes.documentPicker;
      return seedOnboardedUser(services);
    },
    steps: t => [{action: 'press', name: t('records.import')}],
  };
}

export const RECORDS_SCENARIOS = {
  'records-import': createImportScenario(JSON.stringify(exportFile)),
  'records-import-damaged': createImportScenario(
    JSON.stringify(exportFile).replace('2027-05-10', '2027-02-30'),
  ),
  'records-import-unrelated': createImportScenario('{}'),
  'records-delete-all': {
    tab: 'SettingsTab',
    prepare: seedOnboardedUser,
    steps: t => [{action: 'press', name: t('records.deleteAll')}],
  },
  about: {routes: [{name: 'About'}], prepare: seedOnboardedUser},
  'about-privacy': {routes: [{name: 'Privacy'}], prepare: seedOnboardedUser},
  'about-terms': {routes: [{name: 'Terms'}], prepare: seedOnboardedUser},
} satisfies Scenarios;

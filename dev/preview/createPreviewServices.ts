import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm.wasm?url';
import {APPEARANCES, LANGUAGES} from '../../src/model/settings/settings';
import {createHttpApiClient} from '../../src/services/api/httpApiClient';
import {type Clock, systemClock} from '../../src/services/device/Clock';
import {saveSettings} from '../../src/services/settings/saveSettings';
import {
  createFakeServices,
  type FakeServices,
} from '../../test/fakes/createFakeServices';
import {createSqlJsDriver} from '../../test/fakes/sqlJsDriver';
import {DEFAULT_NOW, type Scenario} from '../scenarios/scenario';
import {browserDateTimePicker} from '../standIns/browserDateTimePicker';
import {
  browserLinkOpener,
  browserLocationProvider,
  getBrowserPreferences,
} from '../standIns/browserDevice';
import {browserDocumentPicker} from '../standIns/browserDocumentPicker';
import {
  createPersistentSqlDriver,
  persistentFlagStore,
} from '../standIns/browserStorage';
import {persistPermissions} from '../standIns/persistPermissions';

const DEFAULT_API_URL = import.meta.env.VITE_API_URL ?? 'http://127.0.0.1:8000';

/** A clock that starts at `start` and runs at normal speed. */
function createOffsetClock(start: string): Clock {
  // A query string decodes the "+" of a zone offset as a space.
  const offsetMs = Date.parse(start.replace(' ', '+')) - Date.now();
  if (Number.isNaN(offsetMs)) {
    throw new Error(`now must be an ISO 8601 instant, got "${start}"`);
  }
  return {getNow: () => new Date(Date.now() + offsetMs)};
}

/** A scenario starts anew on each load. Without one, data persists and the browser is the device. */
export async function createPreviewServices(
  parameters: URLSearchParams,
  scenario: Scenario | undefined,
): Promise<FakeServices> {
  const sqlJs = await initSqlJs({locateFile: () => sqlWasmUrl});
  const now =
    parameters.get('now') ?? (scenario && (scenario.now ?? DEFAULT_NOW));
  const services = createFakeServices(
    scenario
      ? createSqlJsDriver(new sqlJs.Database())
      : createPersistentSqlDriver(sqlJs),
    now === undefined ? systemClock : createOffsetClock(now),
  );
  const {device} = services.fakes;
  services.api = createHttpApiClient(parameters.get('api') ?? DEFAULT_API_URL);
  services.connectivity = {
    isConnected: async () => device.hasNetwork && navigator.onLine,
  };
  services.dateTimePicker = browserDateTimePicker;
  services.documentPicker = browserDocumentPicker;
  services.linkOpener = browserLinkOpener;
  if (!scenario) {
    services.flagStore = persistentFlagStore;
    services.locationProvider = browserLocationProvider;
    device.preferences = getBrowserPreferences();
    persistPermissions(services.fakes);
  }

  const language = LANGUAGES.find(
    value => value === parameters.get('language'),
  );
  if (language) {
    device.preferences.language = language;
    await saveSettings(services, {language});
  }
  const appearance = APPEARANCES.find(
    value => value === parameters.get('appearance'),
  );
  if (appearance) {
    await saveSettings(services, {appearance});
  }
  await scenario?.prepare?.(services);
  return services;
}

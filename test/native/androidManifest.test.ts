/** @jest-environment node */
import {name as registeredComponentName} from '../../app.json';
import {readSource, readXmlElements} from './androidProjectReader';
import type {XmlElement} from './androidProjectReader';

const manifest = readXmlElements('AndroidManifest.xml').filter(
  ({attributes}) => attributes['tools:node'] !== 'remove',
);

function listNames(elements: XmlElement[]) {
  return elements.flatMap(({attributes}) => attributes['android:name'] ?? []);
}

function findElements(tag: string) {
  return manifest.filter(element => element.tag === tag);
}

function findReceiverContent(name: string) {
  return findElements('receiver')
    .filter(({attributes}) => attributes['android:name'] === name)
    .flatMap(({descendants}) => descendants);
}

it.each(listNames(manifest).filter(name => name.startsWith('.')))(
  'has a Kotlin class for %s',
  relativeName => {
    const segments = `app.sukun${relativeName}`.split('.');
    const source = readSource(`java/${segments.join('/')}.kt`);

    expect(source).toMatch(new RegExp(`^class ${segments.pop()} :`, 'm'));
    expect(source).toContain(`package ${segments.join('.')}\n`);
  },
);

it('launches the component named in app.json', () => {
  expect(readSource('java/app/sukun/MainActivity.kt')).toContain(
    `getMainComponentName(): String = "${registeredComponentName}"`,
  );
});

it('requests only the permissions that its features use', () => {
  expect(listNames(findElements('uses-permission')).sort()).toEqual([
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.FOREGROUND_SERVICE_SPECIAL_USE',
    'android.permission.INTERNET',
    'android.permission.PACKAGE_USAGE_STATS',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.SCHEDULE_EXACT_ALARM',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'com.android.vending.BILLING',
  ]);
});

it("removes a library's maxSdkVersion from the exact-alarm permission", () => {
  expect(
    findElements('uses-permission').map(({attributes}) => attributes),
  ).toContainEqual({
    'android:name': 'android.permission.SCHEDULE_EXACT_ALARM',
    'tools:remove': 'android:maxSdkVersion',
  });
});

it('exports only the launcher activity', () => {
  const exported = manifest.filter(
    ({attributes}) => attributes['android:exported'] === 'true',
  );

  expect(listNames(exported)).toEqual(['.MainActivity']);
});

it('declares one service, of type specialUse with a subtype', () => {
  expect(findElements('service')).toMatchObject([
    {
      attributes: {'android:foregroundServiceType': 'specialUse'},
      descendants: [
        {
          attributes: {
            'android:name': 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE',
          },
        },
      ],
    },
  ]);
});

it('restores the shield after each event that invalidates its alarm', () => {
  expect(
    listNames(findReceiverContent('.focus.shield.ShieldReceiver')),
  ).toEqual([
    'android.intent.action.BOOT_COMPLETED',
    'android.intent.action.MY_PACKAGE_REPLACED',
    'android.intent.action.TIME_SET',
    'android.intent.action.TIMEZONE_CHANGED',
    'android.app.action.SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED',
  ]);
});

it('cancels expired reminders at boot ahead of default-priority receivers', () => {
  const [filter, ...actions] = findReceiverContent(
    '.reminders.ExpiredReminderReceiver',
  );

  expect(Number(filter?.attributes['android:priority'])).toBeGreaterThan(0);
  expect(listNames(actions)).toContain('android.intent.action.BOOT_COMPLETED');
});

it.each([
  ['supportsRtl', 'true'],
  ['usesCleartextTraffic', '${usesCleartextTraffic}'],
  ['dataExtractionRules', '@xml/data_extraction_rules'],
  ['fullBackupContent', '@xml/backup_rules'],
])('sets the application attribute %s to %s', (attribute, expected) => {
  expect(
    findElements('application')[0]?.attributes[`android:${attribute}`],
  ).toBe(expected);
});

describe('backup rules', () => {
  const storageDomains = ['root', 'file', 'database', 'sharedpref']
    .flatMap(domain => [domain, `device_${domain}`])
    .concat('external');

  function readRules(fileName: string, section: string) {
    const rules = readXmlElements(`res/${fileName}.xml`).find(
      ({tag}) => tag === section,
    )?.descendants;
    return new Set(rules?.map(({tag, attributes}) => ({tag, ...attributes})));
  }

  it.each([
    ['xml/data_extraction_rules', 'cloud-backup'],
    ['xml/backup_rules', 'full-backup-content'],
  ])('exclude all storage in %s <%s>', (fileName, section) => {
    expect(readRules(fileName, section)).toEqual(
      new Set(
        storageDomains.map(domain => ({tag: 'exclude', domain, path: '.'})),
      ),
    );
  });

  it.each([
    ['xml/data_extraction_rules', 'device-transfer', undefined],
    ['xml-v28/backup_rules', 'full-backup-content', 'deviceToDeviceTransfer'],
  ])(
    'transfer only the database in %s <%s>',
    (fileName, section, requireFlags) => {
      expect(readRules(fileName, section)).toEqual(
        new Set(
          ['sukun.db', 'sukun.db-wal', 'sukun.db-journal'].map(path => ({
            tag: 'include',
            domain: 'database',
            path,
            requireFlags,
          })),
        ),
      );
    },
  );
});

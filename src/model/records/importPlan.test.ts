import file from '../../../test/fixtures/export-v1.json';
import {planImport} from './importPlan';

const noRecords = {
  prayerLogs: [],
  missedFasts: [],
  trackingPauses: [],
  ramadanPeriods: [],
  readingBlocks: [],
};
const fileWithOpenPause = {
  ...file,
  trackingPauses: [{id: 'open', startDate: '2027-05-11', endDate: null}],
};

it('adds nothing from a file that was already imported', () => {
  expect(planImport(file, file).additions).toEqual(noRecords);
});

it('skips a log whose prayer is already logged on the phone', () => {
  const local = {
    ...noRecords,
    prayerLogs: [{id: 'local', date: '2027-05-10', prayer: 'fajr'}],
  };

  expect(planImport(file, local).additions.prayerLogs).toMatchObject([
    {date: '2027-05-12'},
  ]);
});

it('adds a log that the file repeats once', () => {
  const prayerLogs = [...file.prayerLogs, ...file.prayerLogs];

  expect(
    planImport({...file, prayerLogs}, noRecords).additions.prayerLogs,
  ).toHaveLength(2);
});

it('adds a fast as owed when its make-up date is in use', () => {
  const local = {
    ...noRecords,
    missedFasts: [{id: 'local', date: '2027-02-20', madeUpOn: '2027-04-05'}],
  };

  expect(planImport(file, local)).toMatchObject({
    additions: {
      missedFasts: [{date: '2026-02-25'}, {date: '2027-02-17', madeUpOn: null}],
    },
    makeUpConflictCount: 1,
  });
});

it('keeps an open pause open on a new phone', () => {
  expect(
    planImport(fileWithOpenPause, noRecords).additions.trackingPauses,
  ).toMatchObject([{endDate: null}]);
});

it('ends an open pause at the export when the phone has later logs', () => {
  const local = {
    ...noRecords,
    prayerLogs: [{id: 'local', date: '2027-06-01', prayer: 'fajr'}],
  };

  expect(
    planImport(fileWithOpenPause, local).additions.trackingPauses,
  ).toMatchObject([{endDate: '2027-05-12'}]);
});

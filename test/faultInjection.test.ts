import { attemptAsync, omit, range, sortBy } from 'es-toolkit';
import { serializeDataset } from '@/lib/export/recordsFile';
import type { Services } from '@/services/createServices';
import { freezeReading } from '@/services/freezeReading';
import type { FakeDevice } from '@dev/createFakeDevice';
import { buildPoints, buildRecord, buildSurvey, buildTarget } from '@dev/data/builders';
import { SAMPLE_READINGS } from '@dev/data/sampleReadings';
import { importContent, openServices, readStoredRecords, setUpServices } from './openServices';

const roof = buildTarget();
const lobby = buildTarget({ location: 'Lobby' });
const survey = buildSurvey([roof, lobby]);
const roofRecord = buildRecord({ targetId: roof.id, surveyId: survey.id });
const roofRecords = [roofRecord, buildRecord({ targetId: roof.id }, SAMPLE_READINGS.sound)];
const savedRecords = [...roofRecords, buildRecord({ targetId: lobby.id }, SAMPLE_READINGS.light)];
const roofRecordIds = roofRecords.map(({ id }) => id);
const allRecordIds = savedRecords.map(({ id }) => id);

const newReading = freezeReading(SAMPLE_READINGS.signal);
const importedTarget = buildTarget({ building: 'East Depot' });
const importedRecords = range(2).map(() => buildRecord({ targetId: importedTarget.id }));
const importText = [
  ...serializeDataset({
    targets: [importedTarget],
    surveys: [buildSurvey([importedTarget])],
    records: importedRecords,
  }),
].join('');

interface Operation {
  name: string;
  runOperation: (services: Services) => unknown;
  deletedRecordIds?: string[];
}

const OPERATIONS: Operation[] = [
  { name: 'save', runOperation: ({ records }) => records.saveReading(newReading, { targetId: roof.id }) },
  {
    name: 'edit record',
    runOperation: ({ records }) => records.updateRecords([roofRecord.id], { note: 'edited' }),
  },
  {
    name: 'edit target',
    runOperation: ({ targets }) => targets.updateTarget(roof, { ...roof, floor: '13' }),
  },
  {
    name: 'assign',
    runOperation: ({ records }) => records.updateRecords(roofRecordIds, { targetId: lobby.id }),
  },
  {
    name: 'delete records',
    runOperation: ({ records }) => records.deleteRecords(roofRecordIds),
    deletedRecordIds: roofRecordIds,
  },
  {
    name: 'delete target and unassign',
    runOperation: ({ targets }) => targets.deleteTarget(roof.id, 'unassign'),
  },
  {
    name: 'delete target and records',
    runOperation: ({ targets }) => targets.deleteTarget(roof.id, 'delete'),
    deletedRecordIds: roofRecordIds,
  },
  { name: 'add points', runOperation: ({ targets }) => targets.addTargets(buildPoints('1', 3)) },
  {
    name: 'undo a survey point',
    runOperation: ({ surveys }) => surveys.undoSave(survey.id, roofRecord),
    deletedRecordIds: [roofRecord.id],
  },
  {
    name: 'save a survey point',
    runOperation: ({ surveys }) => surveys.savePoint(survey.id, roof.id, newReading),
  },
  { name: 'delete survey', runOperation: ({ surveys }) => surveys.deleteSurvey(survey.id) },
  { name: 'change language', runOperation: ({ settings }) => settings.updateSetting('language', 'ja') },
  { name: 'finish survey', runOperation: ({ surveys }) => surveys.finishSurvey(survey.id) },
  { name: 'import', runOperation: (services) => importContent(services, importText) },
  {
    name: 'export',
    runOperation: ({ exports }) => exports.exportRecords('zip', { recordIds: allRecordIds }),
  },
  { name: 'back up', runOperation: ({ backup }) => backup.shareBackup() },
  { name: 'delete all', runOperation: ({ data }) => data.deleteAllData(), deletedRecordIds: allRecordIds },
];

/** Every write from failingWriteIndex on throws, so no cleanup runs either, as in a crash. */
async function runWithFault({ runOperation }: Operation, failingWriteIndex: number) {
  const services = setUpServices({ targets: [roof, lobby], surveys: [survey], records: savedRecords });
  await services.images.loadImage(roofRecord.id);
  let writeCount = 0;
  services.device.simulation.beforeWrite = () => {
    if (writeCount++ >= failingWriteIndex) throw new Error(`Injected fault at write ${failingWriteIndex}`);
  };
  const [error] = await attemptAsync(async () => await runOperation(services));
  services.device.simulation.beforeWrite = jest.fn();
  return { services, device: services.device, writeCount, error };
}

async function* runWithEachFault(operation: Operation) {
  const { writeCount } = await runWithFault(operation, Infinity);
  if (writeCount === 0) throw new Error(`Operation "${operation.name}" wrote nothing`);
  for (const index of range(writeCount)) yield await runWithFault(operation, index);
}

/** What a user would see, without the ids, times and image paths that differ between runs. */
function describeState({ targets, surveys, records, settings }: Services) {
  return {
    settings: settings.store.getState(),
    targets: targets.store
      .getState()
      .map(({ building, floor, location }) => `${building}/${floor}/${location}`)
      .sort(),
    surveys: sortBy(
      surveys.store.getState().map((entry) => omit(entry, ['finishedAt'])),
      ['id'],
    ),
    records: sortBy(
      records.store.getState().map((summary) => omit(summary, ['imagePath'])),
      ['id'],
    ),
  };
}

function listDanglingTargetIds(device: FakeDevice) {
  const { targets } = openServices(device);
  return readStoredRecords(device).filter(
    ({ targetId }) => targetId !== null && !targets.getTarget(targetId),
  );
}

describe.each(OPERATIONS)('$name, failing at each write in turn', (operation) => {
  test('reports the failure', async () => {
    for await (const { error } of runWithEachFault(operation)) expect(error).not.toBeNull();
  });

  test('keeps every saved record whole and reachable after a restart', async () => {
    const expectedRecords = savedRecords
      .filter(({ id }) => !operation.deletedRecordIds?.includes(id))
      .map(({ id, payload }) => ({ id, payload }));
    for await (const { device } of runWithEachFault(operation)) {
      expect(readStoredRecords(device).map(({ id, payload }) => ({ id, payload }))).toEqual(
        expect.arrayContaining(expectedRecords),
      );
      expect(listDanglingTargetIds(device)).toEqual([]);
    }
  });

  test('shows exactly what is stored when the app keeps running', async () => {
    for await (const { services, device } of runWithEachFault(operation)) {
      expect(describeState(services)).toEqual(describeState(openServices(device)));
    }
  });

  test.each([
    ['space is freed', false],
    ['a restart', true],
  ])('can be repeated after %s', async (_recovery, isRestarted) => {
    const expectedState = describeState((await runWithFault(operation, Infinity)).services);
    for await (const { services, device } of runWithEachFault(operation)) {
      await operation.runOperation(isRestarted ? openServices(device) : services);
      expect(describeState(openServices(device))).toEqual(expectedState);
    }
  });
});

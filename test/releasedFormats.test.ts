import { parseCloudBackup } from '../src/backup/backupPayload';
import { selectSolvedDayIndexes } from '../src/progress/selectors';
import { selectUnreadableRecordCount } from '../src/state/persistence/saveStatusSlice';
import { loadTestStore } from './createTestStore';
import { createFakeServices } from './fakes/fakeServices';
import { createFakeStorage } from './fakes/fakeStorage';
import backupV1 from './fixtures/backup-v1.json';
import saveV1 from './fixtures/save-v1.json';
import { playByHints } from './playByHints';

// The fixtures are what released versions wrote. Never edit them; migrate instead.

/** `saveV1` maps each storage key to its parsed value. It has a started board of every type. */
async function launchOnSaveV1() {
  const entries = Object.entries(saveV1).map(([key, value]): [string, string] => [
    key,
    JSON.stringify(value),
  ]);
  const services = createFakeServices({ storage: createFakeStorage(entries) });
  return { services, store: await loadTestStore(services) };
}

describe('a save of schemaVersion 1', () => {
  it('loads every record', async () => {
    const { store } = await launchOnSaveV1();

    expect(selectUnreadableRecordCount(store.getState())).toBe(0);
  });

  it('keeps the game that its backup holds', async () => {
    const { store } = await launchOnSaveV1();
    const { solvedPieces, seenSolutions, dailyRecords, wallet } = backupV1.payload;

    expect(store.getState()).toMatchObject({ solvedPieces, seenSolutions, dailyRecords, wallet });
  });

  it('lets the player finish every started board', async () => {
    const device = await launchOnSaveV1();
    const dayIndexes = Object.keys(device.store.getState().sessions).map((sessionId) =>
      Number(/\d+$/.exec(sessionId)),
    );

    for (const dayIndex of dayIndexes) playByHints(device, { kind: 'wheel', dayIndex });

    expect(dayIndexes).toHaveLength(38);
    expect(selectSolvedDayIndexes(device.store.getState())).toEqual(
      expect.arrayContaining(dayIndexes),
    );
  });
});

it('opens a backup of schemaVersion 1 whole', () => {
  expect(parseCloudBackup(backupV1)).toMatchObject({
    ok: true,
    value: { payload: backupV1.payload },
  });
});

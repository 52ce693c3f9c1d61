import { FakeStorage } from '../../../test/fake-storage';
import { TrackRecorder } from './track-recorder';

function createFixes(count, intervalMs = 5000) {
  return Array.from({ length: count }, (_, index) => ({
    lat: 12.9,
    lng: 77.6,
    timestampMs: 1e12 + index * intervalMs,
  }));
}

async function loadRecorder(storage) {
  const recorder = new TrackRecorder(storage, jest.fn());
  await recorder.loadTrack();
  return recorder;
}

/** Each call is one run of the app. */
async function recordFixes(storage, tripId, fixes) {
  const recorder = await loadRecorder(storage);
  for (const fix of fixes) await recorder.recordFix(tripId, fix);
}

async function readTrack(storage) {
  return (await loadRecorder(storage)).store.getState();
}

it('continues a stored track after a restart', async () => {
  const storage = new FakeStorage();
  const fixes = createFixes(100);

  await recordFixes(storage, 'trip-1', fixes.slice(0, 30));
  await recordFixes(storage, 'trip-1', fixes.slice(30));

  expect(await readTrack(storage)).toEqual({ tripId: 'trip-1', fixes });
});

it('writes one value of under 2 KB for each fix of a long trip', async () => {
  const storage = new FakeStorage();
  const setItem = jest.spyOn(storage, 'setItem');

  await recordFixes(storage, 'trip-1', createFixes(2000));

  expect(setItem).toHaveBeenCalledTimes(2000);
  expect(Math.max(...setItem.mock.calls.map(([, value]) => value.length))).toBeLessThan(2048);
});

it('keeps one fix in four when they come every second', async () => {
  const storage = new FakeStorage();

  await recordFixes(storage, 'trip-1', createFixes(40, 1000));

  expect((await readTrack(storage)).fixes).toHaveLength(10);
});

it("deletes the previous trip's track", async () => {
  const storage = new FakeStorage();
  await recordFixes(storage, 'trip-1', createFixes(100));

  await recordFixes(storage, 'trip-2', createFixes(1));

  expect(storage.readContents()).not.toContain('trip-1');
});

it.each(['{"formatVer', '{"formatVersion":2}'])('skips the unreadable chunk %s', async (json) => {
  const storage = new FakeStorage();
  await recordFixes(storage, 'trip-1', createFixes(60));

  await storage.setItem('track.1', json);

  expect((await readTrack(storage)).fixes).toHaveLength(36);
});

it('stores a fix whose write failed together with the next one', async () => {
  const storage = new FakeStorage();
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('the disk is full'));

  await recordFixes(storage, 'trip-1', createFixes(2));

  expect((await readTrack(storage)).fixes).toHaveLength(2);
});

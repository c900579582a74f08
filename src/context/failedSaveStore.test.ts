import { createFailedSaveStore } from './failedSaveStore';

function createTask(write: () => Promise<void>) {
  return { key: 'session/1', subject: 'your practice session', write };
}

test('a retry does not repeat a save that a running one supersedes', async () => {
  const { runSave, retryFailedSaves } = createFailedSaveStore().getState();
  const writeOlderCopy = jest.fn().mockRejectedValueOnce(new Error('disk is full'));
  await runSave(createTask(writeOlderCopy));

  void runSave(createTask(async () => undefined));
  await retryFailedSaves();

  expect(writeOlderCopy).toHaveBeenCalledTimes(1);
});

test('discarding also covers a save that is still running', async () => {
  const { getState } = createFailedSaveStore();
  const runningSave = getState().runSave(
    createTask(() => Promise.reject(new Error('disk is full'))),
  );

  await Promise.all([runningSave, getState().discardFailedSaves()]);

  expect(getState().failedTasks).toEqual([]);
});

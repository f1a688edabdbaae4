import { createSerialRunner } from './createSerialRunner';

test('calls made during a run share one further run', async () => {
  const task = jest.fn().mockResolvedValue(undefined);
  const requestRun = createSerialRunner(task);
  const firstRun = requestRun();
  await Promise.resolve();
  await Promise.all([firstRun, requestRun(), requestRun(), requestRun()]);
  expect(task).toHaveBeenCalledTimes(2);
});

test('a rejected run does not block the next', async () => {
  const task = jest
    .fn()
    .mockRejectedValueOnce(new Error('Task failed'))
    .mockResolvedValue(undefined);
  const requestRun = createSerialRunner(task);
  await Promise.allSettled([requestRun()]);
  await expect(requestRun()).resolves.toBeUndefined();
});

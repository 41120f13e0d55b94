import { setImmediate } from 'node:timers/promises';
import { coalesceCalls } from './coalesceCalls';

test('a run waits for the previous one to settle', async () => {
  const runTask = jest.fn(() => new Promise(() => {}));
  const enqueueTask = coalesceCalls(runTask);
  enqueueTask();
  await setImmediate();

  enqueueTask();
  await setImmediate();

  expect(runTask).toHaveBeenCalledTimes(1);
});

test('the calls made during a run share the next one', async () => {
  let runCount = 0;
  const enqueueTask = coalesceCalls(() => setImmediate(++runCount));
  const firstCall = enqueueTask();
  // The first run starts in a microtask.
  await Promise.resolve();

  const results = await Promise.all([firstCall, enqueueTask(), enqueueTask()]);

  expect(results).toEqual([1, 2, 2]);
});

test('a rejected run does not prevent the next one', async () => {
  const enqueueTask = coalesceCalls(
    jest
      .fn()
      .mockRejectedValueOnce(new Error('injected failure'))
      .mockResolvedValue('result'),
  );
  await enqueueTask().catch(() => {});

  expect(await enqueueTask()).toBe('result');
});

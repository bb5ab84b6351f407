import { createAutosave } from '../autosave';

jest.useFakeTimers();

test('rapid changes cause one write', async () => {
  const write = jest.fn().mockResolvedValue(undefined);
  const autosave = createAutosave(write, jest.fn());
  autosave.schedule();
  autosave.schedule();
  await jest.runAllTimersAsync();
  expect(write).toHaveBeenCalledTimes(1);
});

test('flush writes nothing without a change', async () => {
  const write = jest.fn();
  await createAutosave(write, jest.fn()).flush();
  expect(write).not.toHaveBeenCalled();
});

test('a failed write is reported and retried until it succeeds', async () => {
  const write = jest
    .fn()
    .mockRejectedValueOnce(new Error('disk full'))
    .mockResolvedValue(undefined);
  const onSettled = jest.fn();
  createAutosave(write, onSettled).schedule();
  await jest.runAllTimersAsync();
  expect(onSettled.mock.calls).toEqual([[true], [false]]);
});

import { FORMATS } from '@/engine';

import { createSavedOutput } from '../../test/fakes/createSavedOutput';
import { createFakeServices } from '../../test/fakes/fakeServices';
import { createMemoryStorage } from '../../test/fakes/memoryStorage';
import { applySwitches } from '../applySwitches';
import { parseSwitches } from '../switches';

async function launchServices(query) {
  const storage = createMemoryStorage({ outputs: [createSavedOutput()] });
  const switches = parseSwitches(query);
  const services = applySwitches(createFakeServices(storage), switches);
  await services.storage.open();
  return { ...services, switches, rows: storage.rows };
}

test.each([0, 12, 200])('seed=%i replaces the library', async (outputCount) => {
  const { rows } = await launchServices(`seed=${outputCount}`);
  expect(rows.outputs).toHaveLength(outputCount);
});

test('seed=12 includes every format', async () => {
  const { rows } = await launchServices('seed=12');
  expect(new Set(rows.outputs.map(({ format }) => format))).toEqual(new Set(FORMATS));
});

test('fullSources=1 gives distinct 20,000-character sources', async () => {
  const { rows } = await launchServices('seed=12&fullSources=1');
  const sourceTexts = new Set(rows.outputs.map(({ sourceText }) => sourceText));
  expect([...sourceTexts].map(({ length }) => length)).toEqual(Array(12).fill(20_000));
});

test('the library is unchanged without a seed', async () => {
  expect((await launchServices('')).rows.outputs).toHaveLength(1);
});

test('a fault can be cleared at run time', async () => {
  const { storage, switches } = await launchServices('fail=getDraft,clipboard');
  await expect(storage.getDraft()).rejects.toThrow('getDraft');
  switches.faultNames = [];
  await expect(storage.getDraft()).resolves.toBeNull();
});

test('an unknown fault name is rejected', () => {
  expect(() => parseSwitches('fail=insert')).toThrow('insert');
});

test('incomingShare is available until it is cleared', async () => {
  const { sharing } = await launchServices('incomingShare=Some+notes');
  expect(sharing.getIncomingShare()).toEqual({ kind: 'text', text: 'Some notes' });
  sharing.clearIncomingShare();
  expect(sharing.getIncomingShare()).toEqual({ kind: 'unsupported' });
});

import { createSavedOutput, createSavedOutputs } from '../fakes/createSavedOutput';
import { BAKERY_SOURCE } from '../fixtures/sources';
import {
  advanceTime,
  createServices,
  editSection,
  fireEvent,
  getButton,
  getSourceText,
  launchApp,
  launchResult,
  launchWithDraft,
  openTab,
  pressButton,
  pressElement,
  renderApp,
  screen,
  selectOption,
  typeText,
} from '../renderApp';

const getRowNames = () =>
  screen.queryAllByTestId('output-row').map(({ props }) => props.accessibilityLabel);

async function searchLibrary(query) {
  await typeText('Search outputs and sources', query);
  await advanceTime(250);
}

test('an empty library leads to Create', async () => {
  await launchApp({}, '/library');
  expect(screen.getByText('Nothing saved yet')).toBeVisible();
  await pressButton('Create');
  expect(screen).toHavePathname('/');
});

test('no empty state shows while the library loads', async () => {
  const services = createServices();
  services.storage.listOutputs = () => new Promise(() => {});
  await renderApp(services, '/library');
  expect(screen.getByRole('progressbar')).toBeVisible();
  expect(screen.queryByText('Nothing saved yet')).toBeNull();
});

test('rows are newest first, with tone, operation and relative date', async () => {
  const createDatedOutput = (body, ageDays) =>
    createSavedOutput({
      body,
      createdAt: new Date(Date.now() - ageDays * 86_400_000).toISOString(),
    });
  await launchApp(
    { outputs: [createDatedOutput('New.', 2), createDatedOutput('Old.', 5)] },
    '/library'
  );
  expect(getRowNames()).toEqual([
    'New. Professional · Repurpose · 2 days ago',
    'Old. Professional · Repurpose · 5 days ago',
  ]);
});

test("a row's first line is content, not a label", async () => {
  await launchResult({ format: 'carousel' });
  await editSection('slide 1', 'The first line.');
  await pressButton('Save');
  await pressButton('Back');
  await openTab('Library');
  expect(getRowNames()[0]).toMatch(/^The first line\. /);
});

test('a filter shows its count and only its format', async () => {
  await launchApp(
    { outputs: [...createSavedOutputs(2), createSavedOutput({ format: 'thread' })] },
    '/library'
  );
  await selectOption('Post');
  expect(screen.getByRole('radio', { name: 'Post' })).toHaveTextContent('Post2');
  expect(getRowNames()).toHaveLength(2);
});

test('a filter with no outputs offers to create that format', async () => {
  await launchApp({ outputs: createSavedOutputs(1) }, '/library');
  await selectOption('Carousel');
  expect(screen.getByText('No carousels yet')).toBeVisible();
  await pressButton('Create one');
  expect(screen).toHavePathname('/');
  expect(screen.getByRole('radio', { name: 'Carousel' })).toBeChecked();
});

test('search waits for a 250 ms pause', async () => {
  await launchApp({ outputs: createSavedOutputs(1) }, '/library');
  await typeText('Search outputs and sources', 'absent');
  await advanceTime(249);
  expect(getRowNames()).toHaveLength(1);
  await advanceTime(1);
  expect(getRowNames()).toHaveLength(0);
});

test.each(['absent', '{{query}} $t(appName) <b>'])(
  'no match quotes the query %s',
  async (query) => {
    await launchApp({ outputs: createSavedOutputs(1) }, '/library');
    await searchLibrary(query);
    expect(screen.getByText(`No outputs match '${query}'.`)).toBeVisible();
  }
);

test('a match in the source is highlighted', async () => {
  await launchApp(
    { outputs: [createSavedOutput({ sourceText: 'We met at the café today.' })] },
    '/library'
  );
  await searchLibrary('CAFE');
  expect(screen.getByText('Source: We met at the café today.')).toBeVisible();
  expect(screen.getByText('café')).toHaveStyle({ backgroundColor: expect.any(String) });
});

describe('deleting', () => {
  async function launchAndSwipeDelete() {
    const services = await launchApp({ outputs: createSavedOutputs(1) }, '/library');
    await pressElement(
      screen.getByTestId('swipe-delete', { includeHiddenElements: true })
    );
    return services;
  }

  test('the swipe action deletes after a confirmation', async () => {
    const { storage } = await launchAndSwipeDelete();
    await pressButton('Delete');
    expect(storage.rows.outputs).toEqual([]);
  });

  test('Cancel deletes nothing', async () => {
    await launchAndSwipeDelete();
    await pressButton('Cancel');
    expect(getRowNames()).toHaveLength(1);
  });

  test('removes temporary files', async () => {
    const { files, state } = await launchAndSwipeDelete();
    await files.writeTemporaryText('shared.txt', 'text');
    await pressButton('Delete');
    expect(state.temporaryFiles.size).toBe(0);
  });

  test('the remixed output ends the remix and retains the source', async () => {
    const output = createSavedOutput();
    await launchWithDraft({ remixOfId: output.id }, { outputs: [output] });
    await openTab('Library');
    fireEvent(screen.getByTestId('output-row'), 'accessibilityAction');
    await pressButton('Delete');
    await openTab('Create');
    expect(screen.queryByText('Remixing')).toBeNull();
    expect(getSourceText()).toBe(BAKERY_SOURCE);
  });

  test('all outputs requires typing DELETE', async () => {
    const { storage } = await launchApp({ outputs: createSavedOutputs(3) }, '/settings');
    expect(screen.getByText('3 / 200')).toBeVisible();
    await pressButton('Delete all saved outputs');
    await typeText('Type DELETE to confirm', 'delete');
    expect(getButton('Delete all')).toBeDisabled();

    await typeText('Type DELETE to confirm', 'DELETE');
    await pressButton('Delete all');
    expect(storage.rows.outputs).toEqual([]);
    expect(screen.getByText('0 / 200')).toBeVisible();
  });
});

test('temporary files are removed at launch', async () => {
  const services = createServices();
  await services.files.writeTemporaryText('old.txt', 'text');
  await renderApp(services);
  expect(services.state.temporaryFiles.size).toBe(0);
});

test('a relative date advances while the Library is open', async () => {
  await launchApp(
    { outputs: [createSavedOutput({ createdAt: new Date().toISOString() })] },
    '/library'
  );
  await advanceTime(5 * 60_000);
  expect(getRowNames()[0]).toMatch(/5 minutes ago$/);
});

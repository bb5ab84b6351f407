import { createSavedOutputs } from '../fakes/createSavedOutput';
import { BAKERY_SOURCE } from '../fixtures/sources';
import {
  copyBody,
  editSection,
  fireEvent,
  getButton,
  getSourceText,
  launchResult,
  openTab,
  pressButton,
  pressElement,
  restartApp,
  screen,
  selectOption,
  typeText,
} from '../renderApp';

const EDITED_TEXT = 'My own first line. My own second line.';

async function launchEditedThread(rows = {}) {
  const services = await launchResult({}, rows);
  await editSection('post 1', EDITED_TEXT);
  return services;
}

async function copyPosts(services) {
  return (await copyBody(services)).split(/\n\n(?=\d+\/\d+ )/);
}

const removeNumber = (post) => post.replace(/^\d+\/\d+ /, '');

describe('an edited section', () => {
  test('is used by Copy, Share and Save', async () => {
    const services = await launchEditedThread();
    await pressButton('Share');
    await pressButton('Save');
    const body = await copyBody(services);
    expect(body).toContain(EDITED_TEXT);
    expect(services.state.sharedFiles[0].content).toBe(body);
    expect(services.storage.rows.outputs[0].body).toBe(body);
  });

  test('is a different output from the saved original', async () => {
    const { storage } = await launchResult();
    await pressButton('Save');
    await editSection('post 1', EDITED_TEXT);
    await pressButton('Save');
    expect(storage.rows.outputs).toHaveLength(2);
  });

  test('is counted live against the limit', async () => {
    await launchResult();
    await pressButton('Edit post 1');
    await typeText('Section text', 'Ten chars.');
    expect(screen.getByText('14 / 280')).toBeVisible();
  });

  test('is marked and not cut when over the limit', async () => {
    const services = await launchResult();
    await editSection('post 1', 'x'.repeat(300));
    expect(screen.getByText('304 / 280 · over the limit')).toBeVisible();
    expect(await copyBody(services)).toContain('x'.repeat(300));
  });

  test('can be a newsletter heading', async () => {
    const services = await launchResult({ format: 'newsletter' });
    await pressButton('Edit subject');
    await selectOption('Section 1');
    await typeText('Heading', 'My heading');
    await pressButton('Done');
    expect(await copyBody(services)).toContain('\n\nMy heading\n');
  });
});

describe('an edit survives', () => {
  test('another take and back', async () => {
    const services = await launchEditedThread();
    await pressButton('Next take');
    expect(await copyBody(services)).not.toContain(EDITED_TEXT);
    await pressButton('Previous take');
    expect(await copyBody(services)).toContain(EDITED_TEXT);
  });

  test('another format and back', async () => {
    const services = await launchEditedThread();
    await selectOption('Carousel');
    await selectOption('Thread');
    expect(await copyBody(services)).toContain(EDITED_TEXT);
  });

  test('a restart, after which Continue opens its take', async () => {
    const services = await launchResult();
    await pressButton('Next take');
    await editSection('post 1', EDITED_TEXT);
    const restartedServices = await restartApp(services);
    await pressButton('Continue');
    expect(await copyBody(restartedServices)).toContain(EDITED_TEXT);
  });

  test('Open Library from the library-full dialog', async () => {
    const services = await launchEditedThread({ outputs: createSavedOutputs(200) });
    await pressButton('Save');
    await pressButton('Open Library');
    expect(screen).toHavePathname('/library');
    await openTab('Create');
    await pressButton('Generate');
    expect(await copyBody(services)).toContain(EDITED_TEXT);
  });

  test('a change of the source, with a notice', async () => {
    const services = await launchEditedThread();
    await pressButton('Back');
    await typeText('Source text', BAKERY_SOURCE.replace('every recipe', 'each recipe'));
    await pressButton('Generate');
    expect(screen.getByText(/^You edited this take before/)).toBeVisible();
    expect(await copyBody(services)).toContain(EDITED_TEXT);
  });
});

describe('discarding an edit', () => {
  test('Revert on Result restores the generated take', async () => {
    const services = await launchResult();
    const generatedBody = await copyBody(services);
    await editSection('post 1', EDITED_TEXT);
    await pressButton('Revert');
    await pressButton('Discard edits');
    expect(await copyBody(services)).toBe(generatedBody);
  });

  test('Revert in the editor restores only that section, also after a move', async () => {
    const services = await launchResult();
    const [firstPost, secondPost] = (await copyPosts(services)).map(removeNumber);
    await pressButton('Edit post 1');
    await typeText('Section text', EDITED_TEXT);
    await pressButton('Move down');
    await pressButton('Revert');
    await pressButton('Discard edits');
    await pressButton('Done');
    expect((await copyPosts(services)).slice(0, 2).map(removeNumber)).toEqual([
      secondPost,
      firstPost,
    ]);
  });

  test('Clear asks first, and Cancel changes nothing', async () => {
    await launchEditedThread();
    await pressButton('Back');
    await pressButton('Clear source');
    expect(screen.getByText('Discard your edits?')).toBeOnTheScreen();
    await pressButton('Cancel');
    expect(getSourceText()).toBe(BAKERY_SOURCE);
  });

  test('Clear does not ask when the edit is in the library', async () => {
    await launchEditedThread();
    await pressButton('Save');
    await pressButton('Back');
    await pressButton('Clear source');
    expect(getSourceText()).toBe('');
  });
});

describe('structure', () => {
  test('a post splits at the caret and the thread is renumbered', async () => {
    const services = await launchEditedThread();
    const postCount = (await copyPosts(services)).length + 1;
    await pressButton('Edit post 1');
    fireEvent(screen.getByLabelText('Section text'), 'selectionChange', {
      nativeEvent: { selection: { start: 18, end: 18 } },
    });
    await pressButton('Split at the cursor');
    await pressButton('Done');
    expect((await copyPosts(services)).slice(0, 2)).toEqual([
      `1/${postCount} My own first line.`,
      `2/${postCount} My own second line.`,
    ]);
  });

  test('a post merges with the next', async () => {
    const services = await launchEditedThread();
    const posts = await copyPosts(services);
    await pressButton('Edit post 1');
    await pressButton('Merge with the next post');
    await pressButton('Done');
    expect((await copyPosts(services))[0]).toBe(
      `1/${posts.length - 1} ${EDITED_TEXT} ${removeNumber(posts[1])}`
    );
  });

  test.each([
    ['thread', 'post 1'],
    ['carousel', 'slide 1'],
    ['blog_outline', 'point 1'],
  ])('a section of a %s is deleted after a confirmation', async (format, sectionName) => {
    const services = await launchResult({ format });
    await pressButton(`Edit ${sectionName}`);
    const deletedText = screen.getByLabelText('Section text').props.value;
    await pressButton('Delete section');
    await pressButton('Delete');
    await pressButton('Done');
    expect(await copyBody(services)).not.toContain(deletedText);
  });

  test('a moved slide is renumbered', async () => {
    const services = await launchResult({ format: 'carousel' });
    await pressButton('Edit slide 1');
    await pressButton('Move down');
    await pressButton('Done');
    expect(await copyBody(services)).toMatch(/^Slide 1 – Setup\n[^]*Slide 2 – Hook\n/);
  });

  test('a bullet cannot move out of the list', async () => {
    await launchResult({ format: 'blog_outline' });
    await pressButton('Edit point 1');
    expect(getButton('Move up')).toBeDisabled();
  });
});

test('Saved Detail has no edit control', async () => {
  await launchResult();
  await pressButton('Save');
  await pressButton('Back');
  await openTab('Library');
  await pressElement(screen.getByTestId('output-row'));
  expect(getButton('Copy post 1')).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Edit/ })).toBeNull();
});

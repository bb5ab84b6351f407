import { copyBody, editSection, launchResult, pressButton, screen } from '../renderApp';

test.each([
  ['newsletter', /<h2\b/],
  ['blog_outline', /<li\b/],
])('Copy formatted writes the %s as HTML', async (format, expectedElement) => {
  const { state } = await launchResult({ format });
  await pressButton('Copy formatted');
  expect(state.clipboardHtml).toMatch(expectedElement);
});

test.each(['newsletter', 'blog_outline'])(
  'Copy as Markdown writes the %s with headings',
  async (format) => {
    const { state } = await launchResult({ format });
    await pressButton('Copy as Markdown');
    expect(state.clipboardText).toMatch(/^# .+\n[^]*^## /m);
  }
);

test('edited text stays text in the HTML', async () => {
  const { state } = await launchResult({ format: 'blog_outline' });
  await editSection('Title', '<script>x</script>');
  await pressButton('Copy formatted');
  expect(state.clipboardHtml).toContain('&lt;script&gt;x&lt;/script&gt;');
});

test('the main Copy button writes plain text', async () => {
  const services = await launchResult({ format: 'newsletter' });
  expect(await copyBody(services)).not.toMatch(/[<#]/);
  expect(services.state.clipboardHtml).toBeNull();
});

test('a failed HTML write is reported', async () => {
  const services = await launchResult({ format: 'newsletter' });
  services.failMethod('writeHtml');
  await pressButton('Copy formatted');
  expect(screen.getByText("Couldn't copy. Select the text instead")).toBeOnTheScreen();
});

import { CAROUSEL_THEMES } from '@/constants/carouselThemes';
import {
  copyBody,
  editSection,
  getButton,
  launchResult,
  pressButton,
  screen,
  selectOption,
} from '../renderApp';

const launchCarousel = () =>
  launchResult(
    { format: 'carousel' },
    { settings: { signOffName: 'Sam', callToAction: '' } }
  );

async function exportPdf({ state }, themeName = 'Violet') {
  await pressButton('Export PDF');
  await selectOption(themeName);
  await pressButton('Export');
  return state.sharedFiles[0];
}

test('a 4:5 PDF goes to the share sheet', async () => {
  const { fileName, fileType, pageSize } = await exportPdf(await launchCarousel());
  expect([fileType, fileName.slice(-4)]).toEqual(['pdf', '.pdf']);
  expect(pageSize.width / pageSize.height).toBe(4 / 5);
});

test("each slide has a page with the creator's name", async () => {
  const services = await launchCarousel();
  const slideCount = (await copyBody(services)).match(/^Slide \d+ – /gm).length;
  expect((await exportPdf(services)).content.match(/>Sam</g)).toHaveLength(slideCount);
});

test('the chosen theme colours the pages', async () => {
  const { content } = await exportPdf(await launchCarousel(), 'Paper');
  expect(content).toContain(CAROUSEL_THEMES.paper.gradient[0]);
});

test('edited text is exported and escaped', async () => {
  const services = await launchCarousel();
  await editSection('slide 1', '<img src=x> & more');
  expect((await exportPdf(services)).content).toContain('&lt;img src=x&gt; &amp; more');
});

test('closing the sheet exports nothing', async () => {
  const { state } = await launchCarousel();
  await pressButton('Export PDF');
  await pressButton('Close');
  expect(state.temporaryFiles.size).toBe(0);
});

test('a failed export is reported and can be repeated', async () => {
  const services = await launchCarousel();
  services.failMethod('writeTemporaryPdf');
  await exportPdf(services);
  expect(screen.getByText("Couldn't export the PDF. Try again.")).toBeOnTheScreen();
  expect(getButton('Export PDF')).toBeEnabled();
});

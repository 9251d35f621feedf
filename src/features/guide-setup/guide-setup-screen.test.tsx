import { screen } from '@testing-library/react-native';
import { completeCheckIn, readStoredLayers, resumeDraftFixture } from '../../../test/entry-steps';
import { readJournal, storeLayerFixture } from '../../../test/fixtures';
import { pressControl, relaunchApp, renderApp } from '../../../test/render-app';
import { createTestServices } from '../../../test/services/test-services';

it('saves without drawing as a complete Static layer with no events', async () => {
  const services = await renderApp();
  await completeCheckIn();

  await pressControl('Save without drawing');

  const [layer] = readStoredLayers(services);
  expect(layer).toMatchObject({ status: 'complete', mode: 'static' });
  expect(readJournal(services).readEvents(layer.id)).toEqual([]);
});

it('applies the chosen paper to this page and the next', async () => {
  const services = await resumeDraftFixture({ draftStep: 'guideSetup' });
  await pressControl('Paper');

  await pressControl('Letter', 'radio');
  await pressControl('Sideways', 'radio');
  await relaunchApp(services);
  await completeCheckIn();

  const pages = readStoredLayers(services).map(({ pageId }) =>
    readJournal(services).readPage(pageId),
  );
  expect(pages.map((page) => page.paperAspect.toFixed(3))).toEqual(['1.294', '1.294']);
});

it('offers no orientation for square paper', async () => {
  await resumeDraftFixture({ draftStep: 'guideSetup' });
  await pressControl('Paper');

  await pressControl('Square', 'radio');

  expect(screen.queryByRole('radio', { name: 'Sideways' })).toBeNull();
});

it('offers no choice of paper for an added layer', async () => {
  const services = createTestServices();
  const { pageId } = storeLayerFixture(services, { createdAt: '2027-01-01T10:00:00.000Z' });
  storeLayerFixture(services, { pageId, draftStep: 'guideSetup' });
  await renderApp(services);

  await pressControl(/Resume/);
  await pressControl('Resume');

  expect(screen.getByRole('button', { name: 'Regenerate' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Paper' })).toBeNull();
});

describe('Print', () => {
  it('prints the guide on A4, with no text', async () => {
    const { printer } = await resumeDraftFixture({ draftStep: 'guideSetup', note: 'A long day' });

    await pressControl('Print');

    const [html, pageSize] = printer.printHtml.mock.lastCall;
    expect(pageSize).toEqual({ widthPt: 595, heightPt: 842 });
    expect(html).toContain('<path');
    expect(html).not.toMatch(/tired|long day/i);
  });

  it('ignores a second press while the first job is open', async () => {
    const { printer } = await resumeDraftFixture({ draftStep: 'guideSetup' });
    printer.printHtml.mockReturnValue(new Promise(() => {}));

    await pressControl('Print');
    await pressControl('Print');

    expect(printer.printHtml).toHaveBeenCalledTimes(1);
  });

  it('reports a failure', async () => {
    const { printer } = await resumeDraftFixture({ draftStep: 'guideSetup' });
    printer.printHtml.mockRejectedValue(new Error('PDF could not be written'));

    await pressControl('Print');

    expect(screen.getByText('The guide couldn’t be printed. Please try again.')).toBeOnTheScreen();
  });
});

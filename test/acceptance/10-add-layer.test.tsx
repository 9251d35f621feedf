import { screen, within } from '@testing-library/react-native';
import { alignLayer } from '../canvas-steps';
import { completeGuideSetup, fillCheckIn, readStoredLayers } from '../entry-steps';
import { storeLayerFixture } from '../fixtures';
import { pressControl, renderApp } from '../render-app';
import { createTestServices } from '../services/test-services';
import { storeSnapshotLayerFixture, takeSnapshot } from '../snapshot-steps';

describe.each([
  { title: 'without snapshots', hasSnapshots: false, pictureTestId: 'guide' },
  { title: 'with snapshots', hasSnapshots: true, pictureTestId: 'snapshot' },
])('$title', ({ hasSnapshots, pictureTestId }) => {
  let services;

  /** Identifies each stacked picture by its URI or by its path data, from the bottom up. */
  function listStackedPictures() {
    return within(screen.getByRole('img', { name: /^Page preview/ }))
      .getAllByTestId(pictureTestId)
      .map((picture) => (hasSnapshots ? picture.props.source[0].uri : getPathData(picture)));
  }

  function getPathData(guide) {
    return guide
      .findAll(({ props }) => props.d)
      .map(({ props }) => props.d)
      .join('');
  }

  beforeEach(async () => {
    services = createTestServices();
    const storeLayer = hasSnapshots ? storeSnapshotLayerFixture : storeLayerFixture;
    storeLayer(services, { createdAt: '2027-01-04T19:00:00.000Z', feelingsBefore: ['anxious'] });
    await renderApp(services);
    await pressControl('Monday evening');

    await pressControl('Add layer');
    await fillCheckIn({ feelings: ['Calm'], intensity: 2 });
    await pressControl('Continue');
    await completeGuideSetup();
    await alignLayer();
    await pressControl('Done');
    if (hasSnapshots) await takeSnapshot(services);
    await pressControl('Save');
  });

  it('shows two layers, each with its own date and feelings', () => {
    const headings = screen.getAllByRole('heading', { name: /^Layer/ });
    const feelings = screen.getAllByLabelText(/^Before:/);

    expect(headings).toHaveLength(2);
    expect(headings[0]).toHaveTextContent(/^Layer 2 · Thu, Jan 7/);
    expect(feelings[0]).toHaveTextContent('Calm');
    expect(headings[1]).toHaveTextContent(/^Layer 1 · Mon, Jan 4/);
    expect(feelings[1]).toHaveTextContent('Anxious');
  });

  it('saves the alignment of the added layer', () => {
    expect(readStoredLayers(services)[0].alignTransform.rotation).toBeCloseTo(-0.1745, 3);
  });

  it('removes only a hidden layer from the picture', async () => {
    const [bottomPicture] = listStackedPictures();
    expect(listStackedPictures()).toHaveLength(2);

    await pressControl('Hide layer 2');

    expect(listStackedPictures()).toEqual([bottomPicture]);
  });
});

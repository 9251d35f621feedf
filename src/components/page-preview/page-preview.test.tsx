import '@/i18n/i18n';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { getThumbnailPath } from '@/db/snapshot-files';
import { ServicesContext } from '@/services/services';
import { StoresProvider } from '@/store/stores';
import { failMethod } from '../../../test/fixtures';
import { advanceTime } from '../../../test/render-app';
import { createTestServices } from '../../../test/services/test-services';
import { listRenderedSnapshotPaths, storeSnapshotLayerFixture } from '../../../test/snapshot-steps';
import { PagePreview } from './page-preview';
import { PageThumbnail } from './page-thumbnail';

const QUERY_OPTIONS = { includeHiddenElements: true };

let services;

beforeEach(() => {
  services = createTestServices();
});

function Providers({ children }) {
  return (
    <ServicesContext value={services}>
      <StoresProvider>{children}</StoresProvider>
    </ServicesContext>
  );
}

function Row({ layer }) {
  return <PageThumbnail layers={[layer]} paperAspect={0.5} size={{ width: 80, height: 80 }} />;
}

function renderPreview(layer) {
  render(<PagePreview layers={[layer]} paperAspect={0.5} />, { wrapper: Providers });
}

function renderRow(layer) {
  render(<Row layer={layer} />, { wrapper: Providers });
}

function storeLayerWithoutThumbnail() {
  const layer = storeSnapshotLayerFixture(services);
  services.fileStore.deleteFile(getThumbnailPath(layer.snapshotPath));
  return layer;
}

async function failImageLoad() {
  fireEvent(screen.getByTestId('snapshot', QUERY_OPTIONS), 'error', { nativeEvent: {} });
  await advanceTime();
}

function expectSeedPreview() {
  expect(screen.getByTestId('guide', QUERY_OPTIONS)).toBeTruthy();
}

describe('a preview', () => {
  it("applies the layer's alignment to its snapshot", () => {
    const alignTransform = { tx: 0.25, ty: 0.25, scale: 2, rotation: 0.5 };

    renderPreview(storeSnapshotLayerFixture(services, { alignTransform }));

    expect(screen.getByTestId('snapshot-frame')).toHaveStyle({
      transform: [
        { translateX: '25%' },
        { translateY: '12.5%' },
        { rotate: '0.5rad' },
        { scale: 2 },
      ],
    });
  });

  it('caches a snapshot in memory only', () => {
    renderPreview(storeSnapshotLayerFixture(services));

    expect(screen.getByTestId('snapshot')).toHaveProp('cachePolicy', 'memory');
  });

  it('shows the seed preview when the snapshot is missing', () => {
    const layer = storeSnapshotLayerFixture(services);
    services.fileStore.deleteFile(layer.snapshotPath);

    renderPreview(layer);

    expectSeedPreview();
  });

  it('shows the seed preview when the snapshot fails to load', async () => {
    renderPreview(storeSnapshotLayerFixture(services));

    await failImageLoad();

    expectSeedPreview();
  });
});

describe('a list row', () => {
  it('loads no image while its thumbnail is missing', () => {
    renderRow(storeLayerWithoutThumbnail());

    expect(listRenderedSnapshotPaths()).toEqual([]);
  });

  it('shows a missing thumbnail once it is regenerated', async () => {
    const layer = storeLayerWithoutThumbnail();
    renderRow(layer);

    await advanceTime();

    expect(listRenderedSnapshotPaths().map(services.fileStore.readText)).toEqual(['thumbnail']);
  });

  it('regenerates a thumbnail that fails to load', async () => {
    renderRow(storeSnapshotLayerFixture(services));

    await failImageLoad();

    expect(listRenderedSnapshotPaths().map(services.fileStore.readText)).toEqual(['thumbnail']);
  });

  it('shows the seed preview when a regenerated thumbnail fails too', async () => {
    renderRow(storeSnapshotLayerFixture(services));

    await failImageLoad();
    await failImageLoad();

    expectSeedPreview();
  });

  it('shows the seed preview when no thumbnail can be made', async () => {
    failMethod(services.imageProcessor, 'resizeImage');
    renderRow(storeLayerWithoutThumbnail());

    await advanceTime();

    expectSeedPreview();
  });

  it("waits for another row's thumbnail before regenerating its own", async () => {
    services.imageProcessor.resizeImage.mockReturnValue(new Promise(() => {}));
    const layers = [storeLayerWithoutThumbnail(), storeLayerWithoutThumbnail()];
    render(
      <Providers>
        {layers.map((layer) => (
          <Row key={layer.id} layer={layer} />
        ))}
      </Providers>,
    );

    await advanceTime();

    expect(services.imageProcessor.resizeImage).toHaveBeenCalledTimes(1);
  });

  it('writes no thumbnail for a snapshot that was deleted meanwhile', async () => {
    const layer = storeLayerWithoutThumbnail();
    services.imageProcessor.resizeImage.mockImplementation(async () => {
      services.fileStore.deleteFile(layer.snapshotPath);
      return Uint8Array.of(1);
    });
    renderRow(layer);

    await advanceTime();

    expect(services.fileStore.listDirectory('snapshots')).toEqual([]);
  });

  it('cancels its request when it is recycled', async () => {
    const nextLayer = storeSnapshotLayerFixture(services);
    renderRow(storeLayerWithoutThumbnail());

    screen.rerender(<Row layer={nextLayer} />);
    await advanceTime();

    expect(services.imageProcessor.resizeImage).not.toHaveBeenCalled();
  });

  it('shows a new snapshot after the previous one failed', async () => {
    const { snapshotPath } = storeSnapshotLayerFixture(services);
    const layer = storeLayerWithoutThumbnail();
    failMethod(services.imageProcessor, 'resizeImage');
    renderRow(layer);
    await advanceTime();

    screen.rerender(<Row layer={{ ...layer, snapshotPath }} />);

    expect(listRenderedSnapshotPaths()).toEqual([getThumbnailPath(snapshotPath)]);
  });
});

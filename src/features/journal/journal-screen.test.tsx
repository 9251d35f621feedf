import { screen } from '@testing-library/react-native';
import { storeLayerFixture } from '../../../test/fixtures';
import { pressControl, renderApp } from '../../../test/render-app';
import { createTestServices } from '../../../test/services/test-services';

it('opens a draft from its Resume badge', async () => {
  const services = createTestServices();
  storeLayerFixture(services, { draftStep: 'guideSetup' });
  await renderApp(services);

  await pressControl(/Resume/);

  expect(screen.queryByRole('heading', { name: 'Journal' })).not.toBeOnTheScreen();
});

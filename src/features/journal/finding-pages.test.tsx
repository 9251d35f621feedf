import { screen, within } from '@testing-library/react-native';
import { storeLayerFixture } from '../../../test/fixtures';
import {
  advanceTime,
  enterText,
  pressControl,
  relaunchApp,
  renderApp,
} from '../../../test/render-app';
import { createTestServices } from '../../../test/services/test-services';

let services;

beforeEach(() => {
  jest.setSystemTime(new Date('2027-01-07T12:00:00.000Z'));
  services = createTestServices();
  const { pageId } = storeLayerFixture(services, {
    createdAt: '2027-01-04T08:00:00.000Z',
    feelingsBefore: ['anxious'],
    feelingsAfter: ['calm'],
    note: 'Couldn’t find the café.',
  });
  storeLayerFixture(services, { pageId, createdAt: '2027-01-06T08:00:00.000Z' });
  storeLayerFixture(services, { createdAt: '2027-01-06T20:00:00.000Z' });
});

function listCardLabels() {
  return screen
    .queryAllByRole('button', { name: /Intensity/ })
    .map((card) => card.props.accessibilityLabel);
}

async function selectFilterValue(filterName, label) {
  await pressControl(`Filter by ${filterName}`);
  await pressControl(label, 'checkbox');
  await pressControl('Close');
}

async function searchJournal(query) {
  await pressControl('Search');
  enterText('Search your pages', query);
  await advanceTime();
}

describe('the list', () => {
  beforeEach(() => renderApp(services));

  it('shows the layer that a filter matched', async () => {
    await selectFilterValue('feeling', 'Calm');

    expect(listCardLabels()).toEqual([
      'Monday morning, Mon, Jan 4, Afterwards: Calm, Anxious, Intensity 3 of 5, 2 layers',
    ]);
  });

  it('offers to clear filters that match nothing', async () => {
    await selectFilterValue('intention', 'Slow down');

    await pressControl('Clear filters');

    expect(listCardLabels()).toHaveLength(2);
  });

  it('shows the excerpt that a search matched', async () => {
    await searchJournal("CAFE couldn't ");

    expect(listCardLabels()).toEqual([expect.stringContaining('Couldn’t find the café.')]);
  });

  it('shows every page once the search is closed', async () => {
    await searchJournal('cafe');

    await pressControl('Close search');

    expect(listCardLabels()).toHaveLength(2);
  });
});

it('finds a tag by typing when there are too many to list', async () => {
  storeLayerFixture(services, { createdAt: '2027-01-01T08:00:00.000Z', tags: ['Música'] });
  for (const prefix of 'abcde') {
    storeLayerFixture(services, { tags: Array.from('12345', (digit) => prefix + digit) });
  }
  await renderApp(services);
  await pressControl('Filter by tag');
  expect(screen.queryByRole('checkbox', { name: 'Música' })).toBeNull();

  enterText('Find a tag', '#musi');
  await pressControl('Música', 'checkbox');

  expect(screen.getByRole('button', { name: 'Show 1 page' })).toBeOnTheScreen();
});

describe('the calendar', () => {
  beforeEach(async () => {
    await renderApp(services);
    await pressControl('Show as a calendar');
  });

  it('opens the only page of a day', async () => {
    await pressControl('Monday, January 4, 1 page');

    expect(screen.getByRole('button', { name: 'Page options' })).toBeOnTheScreen();
  });

  it('lists the pages of a day that has several', async () => {
    await pressControl('Wednesday, January 6, 2 pages');

    expect(listCardLabels()).toHaveLength(2);
  });

  it('shows only the days that a filter matched', async () => {
    await selectFilterValue('feeling', 'Anxious');

    expect(screen.getByRole('button', { name: /January \d,/ })).toHaveAccessibleName(
      'Monday, January 4, 1 page',
    );
  });

  it('shows a date on paper in a colour that no theme changes', () => {
    const tile = screen.getByRole('button', { name: 'Monday, January 4, 1 page' });

    expect(within(tile).getByText('4')).toHaveStyle({ color: '#2B2A33' });
  });

  it('is still the view after a relaunch', async () => {
    await relaunchApp(services);

    expect(screen.getByRole('button', { name: 'January 2027, Go to a month' })).toBeOnTheScreen();
  });
});

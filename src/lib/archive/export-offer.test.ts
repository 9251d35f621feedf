import { shouldOfferExport } from './export-offer';

function formatJanuaryTimestamp(day) {
  return new Date(Date.UTC(2027, 0, day)).toISOString();
}

/** One page a day from 1 January, newest first. */
function createDailyLayers(pageCount) {
  return Array.from({ length: pageCount }, (_, index) => ({
    pageId: `page-${index}`,
    createdAt: formatJanuaryTimestamp(pageCount - index),
  }));
}

it('makes no offer for 19 unexported pages', () => {
  expect(shouldOfferExport(createDailyLayers(19), {})).toBe(false);
});

it('offers an export for 20 unexported pages', () => {
  expect(shouldOfferExport(createDailyLayers(20), {})).toBe(true);
});

it('counts a page with several layers once', () => {
  const layers = createDailyLayers(20).map((layer) => ({ ...layer, pageId: 'page' }));

  expect(shouldOfferExport(layers, {})).toBe(false);
});

describe.each(['lastExportedAt', 'exportOfferDismissedAt'])('%s', (settingName) => {
  const history = { [settingName]: formatJanuaryTimestamp(5) };

  it('excludes the pages made before it', () => {
    expect(shouldOfferExport(createDailyLayers(24), history)).toBe(false);
  });

  it('is followed by another offer after 20 more pages', () => {
    expect(shouldOfferExport(createDailyLayers(25), history)).toBe(true);
  });
});

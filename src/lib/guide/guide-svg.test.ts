import { formatGuideSvg } from './guide-svg';

const geometry = {
  elements: [
    { type: 'line', shapes: [{ kind: 'stroke', width: 10, points: [-100, 0, 100, 200] }] },
    { type: 'region', shapes: [{ kind: 'region', points: [0, 0, 100, 0, 100, 100] }] },
  ],
};
const svg = formatGuideSvg(geometry, 0.5, '#123456');

it('spans the whole sheet with its view box', () => {
  expect(svg).toContain('viewBox="0 0 1000 2000"');
});

it('draws a stroke relative to the centre of the sheet', () => {
  expect(svg).toContain(
    '<path d="M400,1000L600,1200" fill="none" stroke="#123456" stroke-width="10.0"/>',
  );
});

it('fills a region translucently', () => {
  expect(svg).toContain('fill="#123456" fill-opacity="0.16"');
});

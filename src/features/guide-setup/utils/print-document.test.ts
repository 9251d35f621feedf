import sharp from 'sharp';
import { createPrintDocument } from './print-document';

const CENTRAL_REGION = { kind: 'region', points: [-200, -200, 200, -200, 200, 200, -200, 200] };
const GEOMETRY = { elements: [{ type: 'region', shapes: [CENTRAL_REGION] }] };

it('prints a region as a 10% tint', async () => {
  const [svg] = createPrintDocument(GEOMETRY, 1, 'GB').html.match(/<svg.*<\/svg>/);

  const [brightness] = await sharp(Buffer.from(svg))
    .flatten({ background: 'white' })
    .extract({ left: 500, top: 500, width: 1, height: 1 })
    .raw()
    .toBuffer();

  expect(1 - brightness / 255).toBeCloseTo(0.1);
});

import { createSquare, toLonLat } from '../../../tests/support/boundary-files';
import { createDotsPath, createMapFrame, createOutlinePath } from './map-frame';

const boundary = { type: 'MultiPolygon', coordinates: [[createSquare({ sideM: 400 })]] };
const frame = createMapFrame(boundary, 200, 100);

function roundPath(path) {
  return path.replace(/[\d.]+/g, Math.round);
}

test('draws a square field as a centered square', () => {
  expect(roundPath(createOutlinePath(frame, boundary))).toBe('M60 90L60 10L140 10L140 90L60 90Z');
});

test('draws a position in the northwest at the upper left', () => {
  const [lon, lat] = toLonLat([100, 300]);
  expect(roundPath(createDotsPath(frame, [{ lat, lon }]))).toBe('M80 30h0');
});

import fc from 'fast-check';
import {
  fitted,
  MAX_SCALE,
  panned,
  WHOLE,
  zoomed,
} from '../../src/components/ImageViewer/zoom';

const stage = { width: 400, height: 600 };
const frame = { stage, picture: fitted(2, stage) };

test('the detail under the fingers stays there', () => {
  const { x, scale } = zoomed(WHOLE, 3, { x: 50, y: 0 }, frame);
  expect(x + 50 * scale).toBe(50);
});

test('no run of gestures loses the picture', () => {
  const offset = fc.integer({ min: -2000, max: 2000 });
  const point = fc.record({ x: offset, y: offset });
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(10), point, point)), gestures => {
      const { x, y, scale } = gestures.reduce(
        (pose, [wanted, focus, drag]) =>
          zoomed(panned(pose, drag, frame), wanted, focus, frame),
        WHOLE,
      );
      expect(scale >= 1 && scale <= MAX_SCALE).toBe(true);
      expect(Math.abs(x)).toBeLessThanOrEqual(200 * scale - 200);
      expect(Math.abs(y)).toBeLessThanOrEqual(Math.max(0, 100 * scale - 300));
    }),
  );
});

import { expect, it } from 'vitest';
import { SpeedMeter } from './speed-meter';

it('gives no speed while the first bytes are on their way', () => {
  const meter = new SpeedMeter();
  meter.measure(0, 0);

  expect(meter.measure(0, 2000)).toBeUndefined();
});

it('shows a stall when nothing has come for seconds', () => {
  const meter = new SpeedMeter();
  meter.measure(0, 0);

  expect(meter.measure(0, 5000)).toBe(0);
});

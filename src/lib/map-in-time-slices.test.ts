import { mapInTimeSlices } from './map-in-time-slices';

test('returns the results in order', async () => {
  expect(await mapInTimeSlices([1, 2, 3], (value) => value * 2)).toEqual([2, 4, 6]);
});

test('a queued task runs when a time slice expires', async () => {
  const steps = [];
  jest.spyOn(performance, 'now').mockImplementation(() => steps.length * 30);
  setTimeout(() => steps.push('reading'), 0);
  await mapInTimeSlices([1, 2, 3], (value) => steps.push(value));
  expect(steps).toEqual([1, 2, 'reading', 3]);
});

import { pathKm } from '@field-service/rules';
import fc from 'fast-check';
import { directionsUrl, segmentsOf } from '../../src/utils/routes/maps-links';
import { optimiseStops } from '../../src/utils/routes/route-order';

const SEEDED = { seed: 25, numRuns: 300 };
const degrees = (limit) => fc.integer({ min: -limit * 1000, max: limit * 1000 }).map((value) => value / 1000);
const point = fc.record({ lat: degrees(90), lng: degrees(180) });
const stopList = fc.array(point, { minLength: 2, maxLength: 25, size: 'max' });
const line = (count) => Array.from({ length: count }, (_, index) => ({ lat: 52, lng: index + 1 }));

test('optimising keeps every stop, is never longer than the order given, and settles', () => {
  const property = fc.property(point, stopList, (start, stops) => {
    const ordered = optimiseStops(start, stops);
    expect(ordered).toHaveLength(stops.length);
    expect(stops.every((stop) => ordered.includes(stop))).toBe(true);
    expect(pathKm([start, ...ordered])).toBeLessThanOrEqual(pathKm([start, ...stops]));
    expect(optimiseStops(start, ordered)).toEqual(ordered);
  });
  fc.assert(property, SEEDED);
});

test('five scattered stops along a line are put in order', () => {
  const [a, b, c, d, e] = line(5);
  expect(optimiseStops({ lat: 52, lng: 0 }, [d, a, e, c, b])).toEqual([a, b, c, d, e]);
});

test('segments cover the route, each starting where the last ended', () => {
  const property = fc.property(point, stopList, (start, stops) => {
    const segments = segmentsOf(stops, start);
    expect(segments.flatMap((segment) => segment.stops)).toEqual(stops);
    segments.forEach((segment, index) => {
      expect(segment.stops.length).toBeLessThanOrEqual(10);
      expect(segment.origin).toBe(index ? segments[index - 1].stops.at(-1) : start);
    });
  });
  fc.assert(property, SEEDED);
});

test('twelve stops open as nine waypoints and a destination, then the rest', () => {
  const [first, second] = segmentsOf(line(12)).map(({ stops, origin }) => directionsUrl(stops, origin));
  expect(first).not.toContain('origin=');
  expect(first.split('%7C')).toHaveLength(9);
  expect(decodeURIComponent(second)).toBe(
    'https://www.google.com/maps/dir/?api=1&origin=52.000000,10.000000&destination=52.000000,12.000000&waypoints=52.000000,11.000000&travelmode=driving',
  );
});

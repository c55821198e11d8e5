import { fitRegion } from './fitRegion';

const SIZE = { width: 200, height: 200 };
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };
const NORTHWARD_LINE = [
  { lat: 0, lon: 10 },
  { lat: 1, lon: 10 },
];

describe('fitRegion', () => {
  it('centers the route and spans it', () => {
    expect(fitRegion([NORTHWARD_LINE], SIZE, NO_PADDING)).toEqual({
      latitude: expect.closeTo(0.5),
      longitude: expect.closeTo(10),
      latitudeDelta: expect.closeTo(1),
      longitudeDelta: expect.closeTo(1),
    });
  });

  it('moves the center north to leave the top padding free', () => {
    expect(fitRegion([NORTHWARD_LINE], SIZE, { ...NO_PADDING, top: 100 }).latitude).toBeCloseTo(1);
  });

  it('takes the short way across the antimeridian', () => {
    const line = [
      { lat: 0, lon: 179.5 },
      { lat: 0, lon: -178.5 },
    ];

    expect(fitRegion([line], SIZE, NO_PADDING)).toMatchObject({
      longitude: expect.closeTo(-179.5),
      longitudeDelta: expect.closeTo(2),
    });
  });

  it('has no region without points', () => {
    expect(fitRegion([[]], SIZE, NO_PADDING)).toBeNull();
  });
});

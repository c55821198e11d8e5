import { skipYield } from './batches';
import { searchTimeZones } from './searchTimeZones';

describe('searchTimeZones', () => {
  it.each([
    ['tok', 'Asia/Tokyo'],
    ['new york', 'America/New_York'],
    ['Zürich', 'Europe/Zurich'],
    ['buenos', 'America/Argentina/Buenos_Aires'],
    ['Mumbai', 'Asia/Kolkata'],
  ])('finds “%s”', async (searchText, expectedZone) => {
    expect(await searchTimeZones(searchText, [], skipYield)).toEqual([expectedZone]);
  });

  it('lists the preferred zones first', async () => {
    const zones = await searchTimeZones('', ['Europe/Oslo'], skipYield);

    expect(zones.slice(0, 2)).toEqual(['Europe/Oslo', 'Pacific/Honolulu']);
  });

  it('omits a zone that the device does not know', async () => {
    expect(await searchTimeZones('olympus', ['Mars/Olympus'], skipYield)).toEqual([]);
  });
});

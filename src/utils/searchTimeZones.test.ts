import { searchTimeZones } from './searchTimeZones';
import { completeTask } from './task';

describe('searchTimeZones', () => {
  it.each([
    ['tok', 'Asia/Tokyo'],
    ['new york', 'America/New_York'],
    ['Zürich', 'Europe/Zurich'],
    ['buenos', 'America/Argentina/Buenos_Aires'],
    ['utc', 'UTC'],
    ['UTC+2', '+02:00'],
    ['gmt -3:30', '-03:30'],
    ['+0545', '+05:45'],
    ['pst', 'America/Los_Angeles'],
    ['Mumbai', 'Asia/Kolkata'],
  ])('finds “%s”', (searchText, expectedZone) => {
    expect(completeTask(searchTimeZones(searchText, []))).toEqual([expectedZone]);
  });

  it('lists the preferred zones first', () => {
    const zones = completeTask(searchTimeZones('', ['Europe/Oslo']));

    expect(zones.slice(0, 2)).toEqual(['Europe/Oslo', 'Pacific/Honolulu']);
  });

  it('omits a zone that the device does not know', () => {
    expect(completeTask(searchTimeZones('olympus', ['Mars/Olympus']))).toEqual([]);
  });
});

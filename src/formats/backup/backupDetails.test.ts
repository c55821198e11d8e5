import { buildContent } from '@test/builders/workouts';
import { splitBackupDetails } from './backupDetails';

describe('splitBackupDetails', () => {
  it('omits the device name in the metadata of a workout', () => {
    const passthrough = { HKDeviceName: 'Zoe’s Watch', HKWeatherCondition: 3 };

    const { details } = splitBackupDetails(buildContent({ passthrough }), 'healthKit');

    expect(details.passthrough).toEqual({ HKWeatherCondition: 3 });
  });
});

import { selectSavedActivity } from './savedActivity';

const SWIM = { activityType: 'openWaterSwimming' } as const;
const RUN = { activityType: 'running' } as const;
const MULTISPORT = { activityType: 'other', sportCount: 2 } as const;

describe('selectSavedActivity', () => {
  it.each([
    ['the own activity by default', RUN, null, 'openWaterSwimming'],
    ['a multisport workout by default', MULTISPORT, null, 'other'],
    ['the chosen activity', MULTISPORT, 'openWaterSwimming', 'openWaterSwimming'],
    ['no choice that neither workout has', RUN, 'cycling', 'openWaterSwimming'],
  ] as const)('takes %s', (_name, other, chosenType, expectedType) => {
    expect(selectSavedActivity([SWIM, other], chosenType)).toBe(expectedType);
  });
});

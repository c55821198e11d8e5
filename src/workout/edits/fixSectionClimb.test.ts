import { applyFix, buildLine, DRIFTED_RUN, setAltitudes, STRAIGHT } from '@test/builders/sections';
import { buildPoint } from '@test/builders/workouts';

describe('the climb along a line', () => {
  it('stays where the altimeter recorded a hill', () => {
    const content = setAltitudes(
      DRIFTED_RUN,
      (offsetSec) => Math.max(20 - Math.abs(offsetSec - 350) / 2, 0),
      21,
    );

    const fixed = applyFix(content, STRAIGHT);

    expect([fixed.route[350].altM, fixed.totals.elevation]).toEqual([20, 21]);
  });

  it('loses a jump in the altitude', () => {
    const content = setAltitudes(
      DRIFTED_RUN,
      (offsetSec) => (Math.abs(offsetSec - 350) < 20 ? 480 : 400),
      80,
    );

    expect(applyFix(content, STRAIGHT).totals.elevation).toBe(0);
  });

  it('is that of a course, shifted to meet the recording', () => {
    const waypoints = [
      buildPoint(0, 1200, 100),
      buildPoint(0, 1360, 130),
      buildPoint(0, 1440, 130),
      buildPoint(0, 1600, 100),
    ];

    const fixed = applyFix(
      setAltitudes(DRIFTED_RUN, () => 400, 0),
      buildLine(waypoints),
    );

    expect([fixed.route[350].altM, fixed.totals.elevation]).toEqual([430, expect.closeTo(30)]);
  });
});

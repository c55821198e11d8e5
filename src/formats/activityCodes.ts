/** Strava's numbers are those below 100, and Samsung Health's those above 1,000. */
const CODES_BY_NAME = {
  running: [9, 1002, 13005],
  treadmill: [53, 15005],
  walking: [10, 1001],
  hiking: [4, 13001, 13003],
  cycling: [1, 18, 19, 51, 11007, 13004],
  'indoor cycling': [17, 15003],
  wheelchair: [52],
  skating: [5, 6, 11001, 11009, 16004],
  swimming: [16, 14001],
  rowing: [23, 14010],
  'indoor rowing': [15004],
  paddling: [21, 22, 24, 14003, 14007, 14009],
  sailing: [14004, 14012],
  surfing: [14, 15, 25, 14008, 14011, 14013],
  skiing: [2, 3, 16002, 16008],
  'nordic skiing': [7, 8, 41, 16001],
  snowboarding: [12, 16007],
  snowshoeing: [13, 16009],
  strength: [30, 15002],
  crossfit: [26],
  elliptical: [27, 15006],
  'stair stepper': [29, 15001],
  yoga: [31, 9002],
  golf: [3001],
  climbing: [28, 13002],
};

/** The activity names that apps write as a number in a GPX file. */
export const ACTIVITY_NAMES_BY_CODE: ReadonlyMap<string, string> = new Map(
  Object.entries(CODES_BY_NAME).flatMap(([name, codes]) =>
    codes.map((code) => [String(code), name] as const),
  ),
);

import { SOURCE_STYLES } from '@dev/sampleData/sourceStyles';
import { ANDROID_CAPABILITIES, IOS_CAPABILITIES } from '../builders/capabilities';
import { buildSourceSeed, readSeedRecord } from '../builders/sourceWorkouts';
import { HISTORY_RULES, runSequence } from './runSequence';
import { WORKOUT_RULES } from './workoutRules';

const SEQUENCE_COUNT = Number(process.env.SEQUENCE_COUNT ?? 210);
const FIRST_SEED = Number(process.env.FIRST_SEED ?? 0);

const CASES = Object.keys(SOURCE_STYLES).flatMap((sourceStyle) =>
  [IOS_CAPABILITIES, ANDROID_CAPABILITIES].map((capabilities) => ({ sourceStyle, capabilities })),
);

describe('in any sequence of commands', () => {
  const checkedRules = new Set();
  const violations = [];

  beforeAll(async () => {
    const records = await Promise.all(
      CASES.map(({ sourceStyle, capabilities }) =>
        readSeedRecord(buildSourceSeed(sourceStyle, 2), capabilities),
      ),
    );
    for (let seed = FIRST_SEED; seed < FIRST_SEED + SEQUENCE_COUNT; seed += 1) {
      const { sourceStyle, capabilities } = CASES[seed % CASES.length];
      const brokenRules = new Set();
      const commands = await runSequence(
        records[seed % CASES.length],
        seed,
        capabilities,
        (rule, isMet) => {
          checkedRules.add(rule);
          if (!isMet) brokenRules.add(rule);
        },
      );
      const sequence = `seed ${seed}, ${sourceStyle} on ${capabilities.platform}: ${commands.map(({ type }) => type)}`;
      for (const rule of brokenRules) violations.push({ rule, sequence });
    }
  }, SEQUENCE_COUNT * 1000);

  it.each([...Object.keys(WORKOUT_RULES), ...Object.values(HISTORY_RULES)])('%s', (rule) => {
    expect(checkedRules).toContain(rule);
    expect(
      violations.filter((violation) => violation.rule === rule).map(({ sequence }) => sequence),
    ).toEqual([]);
  });
});

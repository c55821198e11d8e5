import fc from 'fast-check';
import {
  buildAppleXml,
  buildRunGpx,
  buildRunPoints,
  buildStravaCsv,
  buildZip,
  formatAppleWorkout,
  formatHeartRateRecord,
  reviewFiles,
  scanZip,
  type Files,
} from '@test/builders/archives';
import { buildBatchDevice, launchBatchServices } from '@test/builders/batches';
import { buildFit } from '@test/builders/fitFiles';
import { START_MS } from '@test/builders/workouts';
import { ArchiveLimitError } from './archiveError';
import { createSourceReader, WORKOUT_SOURCE_SCHEMA } from './workoutSource';

const RUN_OPTIONS = { seed: 14, numRuns: Number(process.env.MUTATION_COUNT ?? 40) };
const SHORT_GPX = buildRunGpx(0, { heartRate: 140 }, 1);
const GARMIN_ROW = {
  activityType: 'hiking',
  startTimeGmt: START_MS,
  duration: 60_000,
  distance: 20_000,
};
const APPLE_CHILDREN = `<MetadataEntry key="HKLapLength" value="25 m"/>
  <WorkoutEvent type="HKWorkoutEventTypePause" date="2026-05-09 01:38:00 -0400"/>
  <WorkoutEvent type="HKWorkoutEventTypeLap" date="2026-05-09 01:31:00 -0400" duration="1" durationUnit="min"/>
  <WorkoutStatistics type="HKQuantityTypeIdentifierDistanceCycling" sum="1.5" unit="km"/>
  <FileReference path="/workout-routes/route_1.gpx"/>`;

const EXPORTS: [string, Files][] = Object.entries({
  Strava: {
    'activities.csv': buildStravaCsv([
      { file: 'activities/1.gpx', elapsed: '60', meters: '250.0' },
      { date: '08.05.2026, 07:00:00', moving: '500.0', meters: '1800.0', avgHeartRate: '140.0' },
    ]),
    'activities/1.gpx': SHORT_GPX,
  },
  Garmin: {
    'a_summarizedActivities.json': JSON.stringify([
      { list: [GARMIN_ROW, { ...GARMIN_ROW, startTimeGmt: START_MS - 1e7 }] },
    ]),
    'Part1.zip': buildZip({ '1.fit': buildFit(buildRunPoints(0, {}, 1)) }),
  },
  'Apple Health': {
    'export.xml': buildAppleXml([
      formatHeartRateRecord(5, 140),
      formatAppleWorkout({
        attributes: 'duration="7" durationUnit="min"',
        children: APPLE_CHILDREN,
      }),
    ]),
    'workout-routes/route_1.gpx': SHORT_GPX,
  },
});

/** Each replaces up to three bytes with up to three others, often digits or syntax. */
const MUTATIONS = fc.array(
  fc.record({
    position: fc.noBias(fc.nat()),
    deleteCount: fc.nat(3),
    insertion: fc.array(
      fc.oneof(fc.nat(255), fc.constantFrom(...Buffer.from('09e-.,"<{\n'), 0, 255)),
      {
        maxLength: 3,
      },
    ),
    keepsLength: fc.boolean(),
  }),
  { minLength: 1, maxLength: 4 },
);

function mutateBytes(content: string | Uint8Array, mutations) {
  const bytes = [...Buffer.from(content)];
  for (const { position, deleteCount, insertion, keepsLength } of mutations) {
    bytes.splice(
      position % bytes.length,
      keepsLength ? insertion.length : deleteCount,
      ...insertion,
    );
  }
  return Uint8Array.from(bytes);
}

/** A limit may end the import. Otherwise every source must be one that the queue can store. */
async function expectReview(zip: Uint8Array) {
  try {
    const { entries } = await reviewFiles(launchBatchServices(buildBatchDevice()), {
      'export.zip': zip,
    });
    const sources = JSON.parse(JSON.stringify(entries.map(({ candidate }) => candidate.source)));
    expect(WORKOUT_SOURCE_SCHEMA.array().safeParse(sources).error).toBeUndefined();
  } catch (error) {
    if (!(error instanceof ArchiveLimitError)) throw error;
  }
}

describe.each(EXPORTS)('an export of %s', (_name, files) => {
  it('reaches the review with any bytes of its ZIP changed', async () => {
    const property = fc.asyncProperty(MUTATIONS, fc.boolean(), (mutations, isZip64) =>
      expectReview(mutateBytes(buildZip(files, { isZip64 }), mutations)),
    );

    await fc.assert(property, RUN_OPTIONS);
  });

  it('reaches the review with any bytes of its index changed', async () => {
    const [[indexName, index]] = Object.entries(files);
    const property = fc.asyncProperty(MUTATIONS, (mutations) =>
      expectReview(buildZip({ ...files, [indexName]: mutateBytes(index, mutations) })),
    );

    await fc.assert(property, RUN_OPTIONS);
  });

  it('gives the same workouts again from their stored sources', async () => {
    const { results, tracks, reader } = await scanZip(files);
    const storedText = JSON.stringify(results.map(({ workout }) => workout?.source));

    const sources = WORKOUT_SOURCE_SCHEMA.array().nonempty().parse(JSON.parse(storedText));

    expect(await Promise.all(sources.map(createSourceReader(reader)))).toEqual(tracks);
  });
});

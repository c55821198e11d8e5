import fc from 'fast-check';
import FitParser from 'fit-file-parser';
import { completeTask } from '@/utils/task';
import type { PointField } from '../points';
import { FitReader } from './FitReader';

/** Number, size, base type, the library's name, the app's name, and the divisor between their units. */
const RECORD_FIELDS: [number, number, number, string, PointField?, number?][] = [
  [0, 4, 0x85, 'position_lat', 'lat'],
  [1, 4, 0x85, 'position_long', 'lon'],
  [3, 1, 0x02, 'heart_rate', 'heartRate'],
  [4, 1, 0x02, 'cadence', 'cadence'],
  [5, 4, 0x86, 'distance', 'distanceM'],
  [6, 2, 0x84, 'speed', 'speed'],
  [39, 2, 0x84, 'vertical_oscillation', 'verticalOscillation', 1000],
  [41, 2, 0x84, 'stance_time', 'groundContactTime', 1000],
  [78, 4, 0x86, 'enhanced_altitude', 'altM'],
  [85, 2, 0x84, 'step_length', 'strideLength', 1000],
  [13, 1, 0x01, 'temperature'],
  [200, 7, 0x0d, 'unknown'],
];
const TIMESTAMP_DEFINITION = [253, 4, 0x86];
/** Declares developer field 9 of developer 0 as a 16-bit "Power", and then sets the time. */
const PREAMBLE = [
  ...[0x4f, 0, 0, 206, 0, 4, 0, 1, 2, 1, 1, 2, 2, 1, 2, 3, 6, 7],
  ...[0x0f, 0, 9, 0x84, ...Buffer.from('Power\0')],
  ...[0x4f, 0, 0, 21, 0, 1, ...TIMESTAMP_DEFINITION],
  ...[0x0f, 0, 0, 0, 0x40],
];

/** A definition of random fields in a random order, and records of random bytes. */
const recordGroup = fc
  .record({
    fields: fc.shuffledSubarray(RECORD_FIELDS),
    localNumber: fc.nat(3),
    isBigEndian: fc.boolean(),
    isCompressed: fc.boolean(),
    hasPower: fc.boolean(),
    records: fc.array(
      fc.array(fc.oneof(fc.nat(255), fc.constant(255)), { minLength: 40, maxLength: 40 }),
    ),
  })
  .map(({ fields, localNumber, isBigEndian, isCompressed, hasPower, records }) => {
    const definitions = [
      ...(isCompressed ? [] : [TIMESTAMP_DEFINITION]),
      ...fields.map(([number, size, type]) => [number, size, type]),
    ];
    const valuesSize = fields.reduce((sum, [, size]) => sum + size, hasPower ? 2 : 0);
    return [
      (hasPower ? 0x60 : 0x40) + localNumber,
      ...(isBigEndian ? [0, 1, 0, 20] : [0, 0, 20, 0]),
      definitions.length,
      ...definitions.flat(),
      ...(hasPower ? [1, 9, 2, 0] : []),
      ...records.flatMap(([time, ...bytes]) => [
        ...(isCompressed
          ? [0x80 + localNumber * 32 + (time % 32)]
          : [localNumber, 0x40, time, 1, 0x40]),
        ...bytes.slice(0, valuesSize),
      ]),
    ];
  });

function buildFile(messages: number[]): Buffer<ArrayBuffer> {
  const file = Buffer.from([12, 0x20, 0, 0, 0, 0, 0, 0, ...Buffer.from('.FIT'), ...messages, 0, 0]);
  file.writeUInt32LE(messages.length, 4);
  return file;
}

function formatValue(value: unknown, divisor = 1): string {
  return (Number(value) / divisor).toFixed(6);
}

describe('the FIT decoder beside fit-file-parser', () => {
  it('gives the same records, wherever the input is cut', async () => {
    const columns = [
      { name: 'timestamp', field: 'timeMs' as const, divisor: 1 },
      { name: 'Power', field: 'power' as const, divisor: 1 },
      ...RECORD_FIELDS.flatMap(([, , , name, field, divisor]) =>
        field ? [{ name, field, divisor }] : [],
      ),
    ];

    await fc.assert(
      fc.asyncProperty(
        fc.array(recordGroup),
        fc.integer({ min: 1, max: 90 }),
        async (groups, blockSize) => {
          const file = buildFile([...PREAMBLE, ...groups.flat()]);
          const { messages } = await new FitParser().parseAsync(file);
          const expectedRows = (messages?.record ?? []).map((record) =>
            columns.map(({ name, divisor }) => formatValue(Reflect.get(record, name), divisor)),
          );

          const reader = new FitReader();
          for (let offset = 0; offset < file.length; offset += blockSize) {
            completeTask(reader.readBlock(file.subarray(offset, offset + blockSize)));
          }
          const [{ points }] = completeTask(reader.takeTracks());

          const rows = Array.from(points.timeMs, (_, index) =>
            columns.map(({ field }) => formatValue(points[field]?.[index])),
          );
          expect(rows).toEqual(expectedRows);
        },
      ),
      { seed: 21, numRuns: 150 },
    );
  });
});

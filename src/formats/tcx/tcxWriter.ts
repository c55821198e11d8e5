import { findFirstIndex } from '@/utils/binarySearch';
import { ACTIVITY_DEFINITIONS } from '@/workout/model/activities';
import type { ActivityFamily } from '@/workout/model/activity';
import { buildExportRows, type RowFormat } from '../export/buildExportRows';
import { exceedsImportLimit } from '../export/exceedsImportLimit';
import { summarizeLaps, type LapSummary } from '../export/summarizeLaps';
import type { TrackWriter } from '../export/trackWriter';
import { EXPORT_CREATOR, EXTENSION_NAMESPACE } from '../extension/extensionFormat';
import { XmlPointWriter, type PointTexts } from '../xml/XmlPointWriter';
import {
  buildXml,
  formatXmlTime,
  omitIfEmpty,
  writeXmlExtension,
  XML_DECLARATION,
} from '../xml/xmlWriting';

const ROW_FORMAT: RowFormat = {
  scales: { heartRate: 1, cadence: 1, power: 1, speed: 1000 },
  isPositionRequired: false,
  hasWholeSeconds: false,
  hasRoundedPositions: false,
};

/** The schema has only these and "Other". */
const SPORTS: Partial<Record<ActivityFamily, string>> = { run: 'Running', ride: 'Biking' };
const MAX_LAP_KCAL = 0xffff;

// The builder writes whole elements only, so the tags that enclose the points are literal.
const DOCUMENT_START = `${XML_DECLARATION}
<TrainingCenterDatabase
  xmlns="http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2"
  xmlns:ns3="http://www.garmin.com/xmlschemas/ActivityExtension/v2"
  xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance"
  xmlns:lapwright="${EXTENSION_NAMESPACE}">
<Activities>
`;
const DOCUMENT_END = '</Activity>\n</Activities>\n</TrainingCenterDatabase>\n';

/** Garmin Connect rejects a creator that lacks any of these. */
const CREATOR = {
  '@_xsi:type': 'Device_t',
  Name: EXPORT_CREATOR,
  UnitId: 0,
  ProductID: 0,
  Version: { VersionMajor: 0, VersionMinor: 0 },
};

/** Here and below, the keys are in the order that the schema requires. */
function createPointElement(texts: PointTexts, isOnFoot: boolean): object {
  const extension = omitIfEmpty({
    'ns3:Speed': texts.speed,
    'ns3:RunCadence': isOnFoot ? texts.cadence : undefined,
    'ns3:Watts': texts.power,
  });
  return {
    Trackpoint: {
      Time: texts.timeMs,
      Position: omitIfEmpty({ LatitudeDegrees: texts.lat, LongitudeDegrees: texts.lon }),
      AltitudeMeters: texts.altM,
      DistanceMeters: texts.distanceM,
      HeartRateBpm: omitIfEmpty({ Value: texts.heartRate }),
      Cadence: isOnFoot ? undefined : texts.cadence,
      Extensions: omitIfEmpty({ 'ns3:TPX': extension }),
    },
  };
}

function buildLapStart(lap: LapSummary, isOnFoot: boolean): string {
  const fieldsXml = buildXml({
    TotalTimeSeconds: lap.activeMs / 1000,
    DistanceMeters: lap.distanceM,
    Calories: Math.min(lap.energyKcal, MAX_LAP_KCAL),
    AverageHeartRateBpm: omitIfEmpty({ Value: lap.heartRate.avg }),
    MaximumHeartRateBpm: omitIfEmpty({ Value: lap.heartRate.max }),
    Intensity: lap.kind === 'rest' ? 'Resting' : 'Active',
    Cadence: isOnFoot ? undefined : lap.cadence.avg,
    TriggerMethod: 'Manual',
  });
  return `<Lap StartTime="${formatXmlTime(lap.startMs)}">${fieldsXml}\n`;
}

function buildLapEnd({ cadence, power }: LapSummary, isOnFoot: boolean): string {
  const cadenceFields = isOnFoot
    ? { 'ns3:AvgRunCadence': cadence.avg, 'ns3:MaxRunCadence': cadence.max }
    : { 'ns3:MaxBikeCadence': cadence.max };
  const extension = omitIfEmpty({
    ...cadenceFields,
    'ns3:AvgWatts': power.avg,
    'ns3:MaxWatts': power.max,
  });
  return `${buildXml({ Extensions: omitIfEmpty({ 'ns3:LX': extension }) })}</Lap>\n`;
}

/** Writes one activity. A `Track` ends at both ends of each pause. */
export const TCX_WRITER: TrackWriter = {
  findError(content) {
    if (content.timing === 'absent') return 'noTimes';
    const createLongestElement = (texts: PointTexts): object => createPointElement(texts, true);
    return exceedsImportLimit(content, ROW_FORMAT, createLongestElement) ? 'tooLarge' : null;
  },

  *writeFile(content, output) {
    const rows = yield* buildExportRows(content, ROW_FORMAT);
    const { laps } = yield* summarizeLaps(content, rows.distance);
    const { family, cadenceBasis } = ACTIVITY_DEFINITIONS[content.activityType];
    const isOnFoot = cadenceBasis === 'steps';
    const sport = (family && SPORTS[family]) ?? 'Other';
    const idXml = buildXml({ Id: formatXmlTime(content.startMs) });
    output.write(`${DOCUMENT_START}<Activity Sport="${sport}">${idXml}\n`);

    const pointWriter = new XmlPointWriter(
      rows.points,
      (texts) => createPointElement(texts, isOnFoot),
      output,
    );
    let startIndex = 0;
    for (const lap of laps) {
      const limitMs = lap === laps.at(-1) ? Infinity : lap.endMs;
      const endIndex = findFirstIndex(rows.points.timeMs, (timeMs) => timeMs >= limitMs);
      output.write(buildLapStart(lap, isOnFoot));
      yield* pointWriter.writeSegments('Track', startIndex, endIndex);
      output.write(buildLapEnd(lap, isOnFoot));
      startIndex = endIndex;
    }

    output.write(`${buildXml({ Creator: CREATOR })}\n<Extensions>\n`);
    yield* writeXmlExtension(content, rows, sport, output);
    output.write(`</Extensions>\n${DOCUMENT_END}`);
  },
};

import { getDeviceModel } from '@/workout/model/deviceModel';
import { getActiveMs } from '@/workout/model/timeline';
import { buildExportRows, type RowFormat } from '../export/buildExportRows';
import { exceedsImportLimit } from '../export/exceedsImportLimit';
import type { ExportContent, TrackWriter } from '../export/trackWriter';
import { EXPORT_CREATOR, EXTENSION_NAMESPACE } from '../extension/extensionFormat';
import { XmlPointWriter, type PointTexts } from '../xml/XmlPointWriter';
import {
  buildXml,
  formatXmlTime,
  omitIfEmpty,
  removeIllegalCharacters,
  writeXmlExtension,
  XML_DECLARATION,
} from '../xml/xmlWriting';

const ROW_FORMAT: RowFormat = {
  scales: { heartRate: 1, cadence: 1, power: 1 },
  isPositionRequired: true,
  hasWholeSeconds: false,
  hasRoundedPositions: false,
};

// The builder writes whole elements only, so the tags that enclose the points are literal.
const DOCUMENT_START = `${XML_DECLARATION}
<gpx version="1.1" creator="${EXPORT_CREATOR}"
  xmlns="http://www.topografix.com/GPX/1/1"
  xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v1"
  xmlns:gpxpx="http://www.garmin.com/xmlschemas/PowerExtension/v1"
  xmlns:gpxtrkx="http://www.garmin.com/xmlschemas/TrackStatsExtension/v1"
  xmlns:gpxdata="http://www.cluetrust.com/XML/GPXDATA/1/0"
  xmlns:lapwright="${EXTENSION_NAMESPACE}">
`;

/** Here and below, the keys are in the order that the schema requires. */
function createTrackFields(content: ExportContent, distanceM: number): object {
  const { energy, elevation } = content.totals;
  return {
    name: removeIllegalCharacters(content.title),
    src: removeIllegalCharacters(getDeviceModel(content)),
    type: content.activityType,
    extensions: {
      'gpxtrkx:TrackStatsExtension': {
        'gpxtrkx:Distance': Math.round(distanceM),
        'gpxtrkx:TimerTime':
          content.timing === 'absent' ? undefined : Math.round(getActiveMs(content) / 1000),
        'gpxtrkx:Ascent': elevation && Math.round(elevation),
        'gpxtrkx:Calories': energy && Math.round(energy),
      },
    },
  };
}

function createPointElement(texts: PointTexts): object {
  return {
    trkpt: {
      '@_lat': texts.lat,
      '@_lon': texts.lon,
      ele: texts.altM,
      time: texts.timeMs,
      extensions: omitIfEmpty({
        'gpxtpx:TrackPointExtension': omitIfEmpty({
          'gpxtpx:hr': texts.heartRate,
          'gpxtpx:cad': texts.cadence,
        }),
        'gpxpx:PowerInWatts': texts.power,
        'gpxdata:distance': texts.distanceM,
      }),
    },
  };
}

/** Writes GPX 1.1. A segment ends at both ends of each pause, so points inside one have their own. */
export const GPX_WRITER: TrackWriter = {
  findError(content) {
    if (content.route.length === 0) return 'noRoute';
    return exceedsImportLimit(content, ROW_FORMAT, createPointElement) ? 'tooLarge' : null;
  },

  *writeFile(content, output) {
    const rows = yield* buildExportRows(content, ROW_FORMAT);
    const hasTimes = content.timing !== 'absent';
    if (!hasTimes) rows.points.timeMs.fill(NaN);
    const metadataXml = hasTimes
      ? buildXml({ metadata: { time: formatXmlTime(content.startMs) } })
      : '';
    const trackFieldsXml = buildXml(createTrackFields(content, rows.distance.total));
    output.write(`${DOCUMENT_START}${metadataXml}\n<trk>\n${trackFieldsXml}\n`);
    const pointWriter = new XmlPointWriter(rows.points, createPointElement, output);
    yield* pointWriter.writeSegments('trkseg', 0, content.route.length);
    output.write('</trk>\n<extensions>\n');
    yield* writeXmlExtension(content, rows, content.activityType, output);
    output.write('</extensions>\n</gpx>\n');
  },
};

import { sumBy } from '@/utils/collections';
import { selectEvenly } from '@/utils/math';
import type { MetricSample } from '@/workout/model/metric';
import { PRIMARY_SERIES_KINDS } from '@/workout/model/metrics';
import type { WorkoutContent } from '@/workout/model/workout';
import { listRateSeries } from '@/workout/series/sportRates';
import { MAX_FILE_SIZE_BYTES } from '../trackFileError';
import type { PointTexts } from '../xml/XmlPointWriter';
import { buildXml } from '../xml/xmlWriting';
import type { RowFormat } from './buildExportRows';
import { estimateRowCount } from './listRowTimes';

const MEASURED_ITEM_COUNT = 20;
/** A lap or a pause, as elements and in the extension. */
const RANGE_SIZE_BYTES = 800;
/** For the start and the end of the document, and for items that are longer than the measured ones. */
const SIZE_MARGIN = 1.02;

function findLongestText<Item>(items: readonly Item[], formatItem: (item: Item) => string): string {
  return selectEvenly(items, MEASURED_ITEM_COUNT)
    .map(formatItem)
    .reduce((longest, text) => (text.length > longest.length ? text : longest), '');
}

function getLongestPointTexts(content: WorkoutContent): PointTexts {
  const texts: PointTexts = { timeMs: '2000-01-01T00:00:00.000Z', distanceM: '100000.01' };
  for (const field of ['lat', 'lon', 'altM'] as const)
    texts[field] = findLongestText(content.route, (point) => `${point[field] ?? ''}`) || undefined;
  for (const kind of PRIMARY_SERIES_KINDS)
    if (listRateSeries(content, kind).length > 0) texts[kind] = '10.001';
  return texts;
}

function estimateExtensionSize({ route, series }: WorkoutContent, rowCount: number): number {
  const formatSample = ({ startMs, endMs, value }: MetricSample): string =>
    `1000,${endMs - startMs},${value},`;
  const carriedText = findLongestText(route, ({ hAcc, vAcc, speed, course }) =>
    [hAcc, vAcc, speed, course].map((value) => value?.toFixed(2)).join(),
  );
  return (
    rowCount * carriedText.length +
    sumBy(
      Object.values(series),
      ({ samples }) => samples.length * findLongestText(samples, formatSample).length,
    )
  );
}

/** Estimates from a few of its values whether an XML export is too large to import. It errs on the high side. */
export function exceedsImportLimit(
  content: WorkoutContent,
  { isPositionRequired }: RowFormat,
  createPointElement: (texts: PointTexts) => object,
): boolean {
  const rowCount = isPositionRequired ? content.route.length : estimateRowCount(content);
  const sizeBytes =
    rowCount * buildXml(createPointElement(getLongestPointTexts(content))).length +
    (content.laps.length + content.pauses.length) * RANGE_SIZE_BYTES +
    estimateExtensionSize(content, rowCount);
  return sizeBytes * SIZE_MARGIN > MAX_FILE_SIZE_BYTES;
}

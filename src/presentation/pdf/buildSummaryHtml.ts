import type { MapSize } from '@/types/routeMap';
import type { DisplayFormat } from '@/types/settings';
import type { Task } from '@/utils/task';
import { getDeviceModel } from '@/workout/model/deviceModel';
import type { WorkoutRecord } from '@/workout/model/workout';
import { WORKOUT_PARTS } from '@/workout/model/workoutParts';
import { buildSharedRoute, type SharedRoute } from '@/workout/route/sharedRoute';
import { analyzeWorkout, type WorkoutAnalysis } from '../detail/analyzeWorkout';
import { describeWorkoutHeading } from '../detail/workoutHeading';
import { formatPartNames } from '../format/textFormat';
import { getWorkoutName } from '../workoutName';
import { html, type Markup } from './markup';
import { PAGE_STYLES } from './pageStyles';
import { renderCharts } from './renderCharts';
import { renderMap } from './renderMap';
import { renderSegmentTable, renderSwimSets } from './renderSegments';
import { renderHeaderStats, renderMetrics } from './renderStats';
import { renderZones } from './renderZones';

const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'";
const MAP_SIZE: MapSize = { width: 440, height: 270 };

interface SummaryOptions {
  format: DisplayFormat;
  areEndsHidden: boolean;
  /** Adds the heart rate zones. */
  maxHeartRateBpm?: number;
}

function renderHeader(
  { summary, content, unreadableParts }: WorkoutRecord,
  format: DisplayFormat,
): Markup {
  const { name, details } = describeWorkoutHeading(summary, format);
  const deviceModel = getDeviceModel(content);
  const partNames = formatPartNames(WORKOUT_PARTS.filter((part) => unreadableParts[part]));
  const noticeText = `This summary leaves out the workout’s ${partNames}, which couldn’t be read.`;
  return html`<header>
    <div class="heading">
      <h1>${name}</h1>
      <div class="brand">Lapwright</div>
    </div>
    <div class="heading">
      <p>${details}</p>
      ${deviceModel && html`<p class="device">Device: ${deviceModel}</p>`}
    </div>
    ${partNames && html`<div class="notice">${noticeText}</div>`}
  </header>`;
}

function renderOverview(
  analysis: WorkoutAnalysis,
  route: SharedRoute | null,

  format: DisplayFormat,
): Markup {
  return html`<section>
    <div class="${route ? 'overview' : 'overview mapless'}">
      ${renderHeaderStats(analysis, format)}
      ${route && renderMap(route, analysis, MAP_SIZE, format)}
    </div>
  </section>`;
}

function renderDocument(title: string, body: Markup): Markup {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />
        <title>${title}</title>
        ${PAGE_STYLES}
      </head>
      <body>
        ${body}
      </body>
    </html>`;
}

/** Returns a self-contained HTML document that prints on `PDF_PAGE`. It never has the notes. */
export function* buildSummaryHtml(
  record: WorkoutRecord,
  { format, areEndsHidden, maxHeartRateBpm }: SummaryOptions,
): Task<string> {
  const route = yield* buildSharedRoute(record.content, { areEndsHidden });
  const analysis = yield* analyzeWorkout(record, format);
  const sections = [
    renderHeader(record, format),
    renderOverview(analysis, route, format),
    yield* renderCharts(analysis, yield* renderZones(analysis, maxHeartRateBpm)),
    renderMetrics(analysis, format),
    analysis.swim && (yield* renderSwimSets(analysis.swim)),
  ];
  // The table of lengths would repeat the sets and the splits.
  const tables = analysis.segmentTables.filter(({ title }) => title !== 'Lengths');
  for (const table of tables) sections.push(yield* renderSegmentTable(table));
  return renderDocument(getWorkoutName(record.summary), html`${sections}`).htmlText;
}

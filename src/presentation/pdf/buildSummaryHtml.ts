import type { MapSize } from '@/types/routeMap';
import type { DisplayFormat } from '@/types/settings';
import type { Task } from '@/utils/task';
import { getDeviceModel } from '@/workout/model/deviceModel';
import type { WorkoutAttributes, WorkoutRecord } from '@/workout/model/workout';
import { buildSharedRoute, type SharedRoute } from '@/workout/route/sharedRoute';
import { ACTIVITY_APPEARANCE } from '../activityAppearance';
import { analyzeWorkout, type WorkoutAnalysis } from '../detail/analyzeWorkout';
import { formatCalendarDate, formatClockRange } from '../format/dateFormat';
import { joinWithDots } from '../format/textFormat';
import { html, type Markup } from './markup';
import { CONTENT_WIDTH, PAGE_STYLES } from './pageStyles';
import { renderMainCharts, renderOtherCharts } from './renderCharts';
import { renderMap } from './renderMap';
import { renderSplits } from './renderSplits';
import { renderHeaderStats, renderMetrics } from './renderStats';

const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'";
const MAX_FIRST_PAGE_SPLIT_COUNTS = { withMap: 14, withoutMap: 22 };
const COMPACT_MAP_SIZE: MapSize = { width: 440, height: 270 };
const WIDE_MAP_SIZE: MapSize = { width: CONTENT_WIDTH, height: 330 };

interface SummaryOptions {
  format: DisplayFormat;
  areEndsHidden: boolean;
}

function renderHeader(workout: WorkoutAttributes, format: DisplayFormat): Markup {
  const { activityType, startMs, timeZone } = workout;
  const dateText = formatCalendarDate(startMs, timeZone, format, 'full');
  const deviceModel = getDeviceModel(workout);
  return html`<header>
    <div class="heading">
      <h1>${ACTIVITY_APPEARANCE[activityType].label}</h1>
      <div class="brand">Lapwright</div>
    </div>
    <div class="heading">
      <p>${joinWithDots([dateText, formatClockRange(workout, timeZone, format)])}</p>
      ${deviceModel && html`<p class="device">Device: ${deviceModel}</p>`}
    </div>
  </header>`;
}

function renderOverview(
  analysis: WorkoutAnalysis,
  route: SharedRoute | null,
  isStacked: boolean,
  format: DisplayFormat,
): Markup {
  return html`<section>
    <div class="${isStacked ? 'overview stacked' : 'overview'}">
      ${renderHeaderStats(analysis, format)}
      ${route && renderMap(route, analysis, isStacked ? WIDE_MAP_SIZE : COMPACT_MAP_SIZE, format)}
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

/**
 * Resolves a self-contained HTML document that prints on `PDF_PAGE`. Splits that do not fit move to
 * a second page, which also has the other charts, and the map takes their space on the first.
 */
export function* buildSummaryHtml(
  record: WorkoutRecord,
  { format, areEndsHidden }: SummaryOptions,
): Task<string> {
  const { content } = record;
  const route = yield* buildSharedRoute(content, { areEndsHidden });
  const analysis = yield* analyzeWorkout(record, format);
  const splitCount = analysis.splits?.segments.length ?? 0;
  const hasSecondPage = splitCount > MAX_FIRST_PAGE_SPLIT_COUNTS[route ? 'withMap' : 'withoutMap'];

  const header = renderHeader(content, format);
  const overview = renderOverview(analysis, route, hasSecondPage || !route, format);
  yield;
  const firstPage = [
    header,
    overview,
    renderMainCharts(analysis, route !== null),
    renderMetrics(analysis, format),
  ];
  yield;
  const splits = analysis.splits && renderSplits(analysis.splits, content.activityType);
  yield;
  const ending = hasSecondPage
    ? html`<div class="next-page">${header} ${splits} ${renderOtherCharts(analysis)}</div>`
    : splits;
  const { label } = ACTIVITY_APPEARANCE[content.activityType];
  return renderDocument(label, html`${firstPage} ${ending}`).htmlText;
}

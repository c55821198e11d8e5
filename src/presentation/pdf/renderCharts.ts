import type { MapSize } from '@/types/routeMap';
import { chunkItems } from '@/utils/collections';
import type { Task } from '@/utils/task';
import type { ChartAxis } from '../charts/chartAxis';
import type { ChartTick } from '../charts/chartTicks';
import { buildCurvePaths } from '../charts/curvePaths';
import type { WorkoutChart } from '../charts/workoutCharts';
import type { WorkoutAnalysis } from '../detail/analyzeWorkout';
import { html, renderMeasurement, type Markup } from './markup';
import { COLUMN_WIDTH, CONTENT_WIDTH, PAGE_COLORS } from './pageStyles';

const CHART_HEIGHT = 90;
/** For the charts of a workout that has no map to fill the page. */
const TALL_CHART_HEIGHT = 130;
/** The space around a plot for its tick labels. */
const PLOT_MARGINS = { top: 10, right: 34, bottom: 16 };

function renderValueTick({ fraction, label }: ChartTick, plot: MapSize): Markup {
  const y = (1 - fraction) * plot.height;
  return html`<path d="M0 ${y}H${plot.width}" stroke="${PAGE_COLORS.border}" stroke-width="0.6" />
    <text x="${plot.width + PLOT_MARGINS.right}" y="${y + 3}" text-anchor="end">${label}</text>`;
}

function renderAxisTick({ fraction, label }: ChartTick, plot: MapSize): Markup {
  const [x, y] = [fraction * plot.width, plot.height + 13];
  const anchor = fraction === 0 ? 'start' : 'middle';
  return html`<text x="${x}" y="${y}" text-anchor="${anchor}">${label}</text>`;
}

function renderChart(chart: WorkoutChart, axis: ChartAxis, { width, height }: MapSize): Markup {
  const { top, right, bottom } = PLOT_MARGINS;
  const plot = { width: width - right, height: height - top - bottom };
  const { linePath, areaPath } = buildCurvePaths(chart.points, plot);
  const color = PAGE_COLORS[chart.color];
  const readings = chart.readings.map(
    ({ label, measurement }) =>
      measurement &&
      html`<small class="reading">${label}</small> ${renderMeasurement(measurement)}`,
  );
  return html`<figure>
    <div class="heading">
      <h2>${chart.label}</h2>
      <b style="color: ${color}">${readings}</b>
    </div>
    <svg width="${width}" height="${height}" font-size="9" fill="${PAGE_COLORS.secondary}">
      <g transform="translate(0 ${top})">
        ${chart.valueTicks.map((tick) => renderValueTick(tick, plot))}
        ${axis.ticks.map((tick) => renderAxisTick(tick, plot))}
        <path d="${areaPath}" fill="${color}" fill-opacity="0.12" />
        <path
          d="${linePath}"
          fill="none"
          stroke="${color}"
          stroke-width="1.4"
          stroke-linejoin="round"
        />
      </g>
    </svg>
  </figure>`;
}

/** Every chart, two to a row, with `zones` after the heart rate. Of an odd number, the first fills its row. */
export function* renderCharts(
  { record, elevationChart, metricCharts, axis }: WorkoutAnalysis,
  zones: Markup | null,
): Task<Markup[]> {
  const charts = elevationChart ? [elevationChart, ...metricCharts] : metricCharts;
  const wideCount = (charts.length + (zones ? 1 : 0)) % 2;
  const height = record.content.route.length > 0 ? CHART_HEIGHT : TALL_CHART_HEIGHT;
  const figures: Markup[] = [];
  for (const chart of charts) {
    const width = figures.length < wideCount ? CONTENT_WIDTH : COLUMN_WIDTH;
    figures.push(renderChart(chart, axis, { width, height }));
    if (zones && chart.kind === 'heartRate') figures.push(zones);
    yield;
  }
  const rows = [
    ...chunkItems(figures.slice(0, wideCount), 1),
    ...chunkItems(figures.slice(wideCount), 2),
  ];
  return rows.map((row) => html`<section><div class="columns">${row}</div></section>`);
}

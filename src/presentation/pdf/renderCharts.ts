import type { MapSize } from '@/types/routeMap';
import type { ChartAxis } from '../charts/chartAxis';
import type { ChartTick } from '../charts/chartTicks';
import { buildCurvePaths } from '../charts/curvePaths';
import type { WorkoutChart } from '../charts/workoutCharts';
import type { WorkoutAnalysis } from '../detail/analyzeWorkout';
import { divideItems } from './divideItems';
import { html, renderMeasurement, type Markup } from './markup';
import { COLUMN_WIDTH, CONTENT_WIDTH, PAGE_COLORS } from './pageStyles';

const MAIN_CHART_COLORS = ['pace', 'heartRate'] as const;
const CHART_HEIGHT = 90;
const SHARED_HEIGHT = 250;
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
  const { label, measurement } = chart.summary;
  const summary = measurement && html`<small>${label}</small> ${renderMeasurement(measurement)}`;
  return html`<figure>
    <div class="heading">
      <h2>${chart.label}</h2>
      <b style="color: ${color}">${summary}</b>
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

function renderChartRow(charts: readonly WorkoutChart[], axis: ChartAxis, height: number): Markup {
  const size = { width: charts.length === 1 ? CONTENT_WIDTH : COLUMN_WIDTH, height };
  return html`<section>
    <div class="columns">${charts.map((chart) => renderChart(chart, axis, size))}</div>
  </section>`;
}

function renderChartPairs(charts: readonly WorkoutChart[], axis: ChartAxis): Markup[] {
  return divideItems(charts, 2).map((pair) => renderChartRow(pair, axis, CHART_HEIGHT));
}

/** Pace or speed, and heart rate. */
function selectMainCharts(charts: readonly WorkoutChart[]): WorkoutChart[] {
  return MAIN_CHART_COLORS.flatMap((color) => charts.find((chart) => chart.color === color) ?? []);
}

/** The elevation profile and the main charts. Without a map, they share its space. */
export function renderMainCharts(
  { elevationChart, metricCharts, axis }: WorkoutAnalysis,
  hasMap: boolean,
): Markup[] {
  const charts = selectMainCharts(metricCharts);
  if (!hasMap) {
    return charts.map((chart) => renderChartRow([chart], axis, SHARED_HEIGHT / charts.length));
  }
  const rows = renderChartPairs(charts, axis);
  return elevationChart ? [renderChartRow([elevationChart], axis, CHART_HEIGHT), ...rows] : rows;
}

export function renderOtherCharts({ metricCharts, axis }: WorkoutAnalysis): Markup[] {
  const mainCharts = selectMainCharts(metricCharts);
  const otherCharts = metricCharts.filter((chart) => !mainCharts.includes(chart));
  return renderChartPairs(otherCharts, axis);
}

import type { WorkoutAnalysis } from '@/analysis/analyzeWorkout';
import { listSeriesRows, listTotalRows } from '@/analysis/metricRows';
import { getHeaderFigures, type WorkoutFigure } from '@/analysis/workoutFigures';
import { METRIC_DEFINITIONS } from '@/constants/metrics';
import type { DisplayFormat } from '@/types/settings';
import type { Measurement } from '@/utils/metricFormat';
import { html, renderMeasurement, type Markup } from './markup';
import { PAGE_COLORS } from './pageStyles';

type FigureName = Pick<WorkoutFigure, 'kind' | 'label'>;

function renderName({ kind, label }: FigureName): Markup {
  const color = kind === 'pace' || kind === 'time' ? kind : METRIC_DEFINITIONS[kind].color;
  return html`<i class="dot" style="background: ${PAGE_COLORS[color]}"></i>${label}`;
}

function renderTile(figure: WorkoutFigure): Markup {
  return html`<div>
    <div class="caption">${renderName(figure)}</div>
    <b>${renderMeasurement(figure.measurement)}</b>
  </div>`;
}

export function renderHeaderFigures(
  { record, stats }: WorkoutAnalysis,
  format: DisplayFormat,
): Markup {
  const { hero, tiles } = getHeaderFigures(record.content, stats, format);
  return html`<div class="figures">
    <div class="hero">${renderTile(hero)}</div>
    <div class="tiles">${tiles.map(renderTile)}</div>
  </div>`;
}

/** The unit has a cell of its own, so that the numerals of a column align. */
function renderCells({ value, unit }: Measurement): Markup {
  return html`<td><b>${value}</b></td>
    <td class="unit"><small>${unit}</small></td>`;
}

function renderRow(name: FigureName, measurements: readonly Measurement[]): Markup {
  return html`<tr>
    <td>${renderName(name)}</td>
    ${measurements.map(renderCells)}
  </tr>`;
}

function renderTable(title: string, headings: readonly string[], rows: Markup[]): Markup | null {
  if (rows.length === 0) return null;
  return html`<table class="column">
    <tr>
      <th>${title}</th>
      ${headings.map(
        (heading) =>
          html`<th>${heading}</th>
            <th class="unit"></th>`,
      )}
    </tr>
    ${rows}
  </table>`;
}

export function renderMetrics({ record, stats }: WorkoutAnalysis, format: DisplayFormat): Markup {
  const { content } = record;
  const totalRows = listTotalRows(content, format).map((row) => renderRow(row, [row.measurement]));
  const seriesRows = listSeriesRows(content, stats, format).map((row) =>
    renderRow(row, [row.avg, row.max ?? { value: '–', unit: '' }]),
  );
  return html`<section class="metrics">
    <h2>Metrics</h2>
    <div class="columns">
      ${renderTable('Workout', ['Total'], totalRows)}
      ${renderTable('Performance', ['Avg', 'Max'], seriesRows)}
    </div>
  </section>`;
}

import type { DisplayFormat } from '@/types/settings';
import type { WorkoutAnalysis } from '../detail/analyzeWorkout';
import { listSeriesRows, listTotalRows } from '../detail/metricRows';
import { getHeaderStats, type WorkoutStat } from '../detail/workoutStats';
import type { Measurement } from '../format/metricFormat';
import { METRIC_APPEARANCE } from '../metricAppearance';
import { html, renderMeasurement, type Markup } from './markup';
import { PAGE_COLORS } from './pageStyles';

type StatName = Pick<WorkoutStat, 'kind' | 'label'>;

function renderName({ kind, label }: StatName): Markup {
  const color = METRIC_APPEARANCE[kind].color;
  return html`<i class="dot" style="background: ${PAGE_COLORS[color]}"></i>${label}`;
}

function renderTile(stat: WorkoutStat): Markup {
  return html`<div>
    <div class="caption">${renderName(stat)}</div>
    <b>${renderMeasurement(stat.measurement)}</b>
  </div>`;
}

export function renderHeaderStats(
  { record, stats }: WorkoutAnalysis,
  format: DisplayFormat,
): Markup {
  const { hero, tiles } = getHeaderStats(record.content, stats, format);
  return html`<div class="stats">
    <div class="hero">${renderTile(hero)}</div>
    <div class="tiles">${tiles.map(renderTile)}</div>
  </div>`;
}

/** The unit has a cell of its own, so that the numerals of a column align. */
function renderCells({ value, unit }: Measurement): Markup {
  return html`<td><b>${value}</b></td>
    <td class="unit"><small>${unit}</small></td>`;
}

function renderRow(name: StatName, measurements: readonly Measurement[]): Markup {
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

export function renderMetrics(
  { record, stats }: WorkoutAnalysis,
  format: DisplayFormat,
): Markup | null {
  const { content } = record;
  const totalRows = listTotalRows(content, stats, format).map((row) =>
    renderRow(row, [row.measurement]),
  );
  const seriesRows = listSeriesRows(content, stats, format).map((row) =>
    renderRow(row, [row.avg, row.max ?? { value: '–', unit: '' }]),
  );
  if (seriesRows.length + totalRows.length === 0) return null;
  return html`<section class="metrics">
    <h2>Metrics</h2>
    <div class="columns">
      ${renderTable('Performance', ['Avg', 'Max'], seriesRows)}
      ${renderTable('Workout', ['Total'], totalRows)}
    </div>
  </section>`;
}

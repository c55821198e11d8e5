import type { ActivityType } from '@/workout/model/activity';
import type { WorkoutSegment } from '../detail/segments';
import { getBarFraction, type WorkoutSplits } from '../detail/splits';
import { getPaceOrSpeedLabel, joinMeasurement } from '../format/metricFormat';
import { joinWithDots } from '../format/textFormat';
import { divideItems } from './divideItems';
import { html, type Markup } from './markup';

/** Two tables of half as many rows fit on a page, side by side. */
const MAX_SECTION_SPLIT_COUNT = 90;

const OPTIONAL_COLUMNS = [
  { heading: 'Elev', field: 'elevationChange' },
  { heading: 'HR', field: 'heartRate' },
] as const;

/** What all tables of one workout's splits share. */
interface SplitLayout extends WorkoutSplits {
  paceLabel: string;
  columns: (typeof OPTIONAL_COLUMNS)[number][];
}

function renderRow(split: WorkoutSegment, layout: SplitLayout): Markup {
  const barPercent = Math.round(100 * getBarFraction(split, layout));
  const barClass = split === layout.segments[layout.fastestIndex] ? 'bar' : 'bar slower';
  return html`<tr>
    <td>${split.label}</td>
    <td class="pace"><b>${split.pace?.value ?? '–'}</b></td>
    <td><div class="${barClass}" style="width: ${barPercent}%"></div></td>
    ${layout.columns.map(({ field }) => html`<td>${split[field]?.value ?? '–'}</td>`)}
  </tr>`;
}

function renderTable(splits: readonly WorkoutSegment[], layout: SplitLayout): Markup {
  return html`<table class="column">
    <tr>
      <th>${layout.unitLabel}</th>
      <th class="pace">${layout.paceLabel}</th>
      <th class="bars"></th>
      ${layout.columns.map(({ heading }) => html`<th>${heading}</th>`)}
    </tr>
    ${splits.map((split) => renderRow(split, layout))}
  </table>`;
}

/** "Fastest 4:49 /km · Elevation in m": it also gives the units of the bare numbers. */
function formatSplitsCaption({ pace, elevationChange }: WorkoutSegment): string {
  return joinWithDots([
    pace && `Fastest ${joinMeasurement(pace)}`,
    elevationChange && `Elevation in ${elevationChange.unit}`,
  ]);
}

/** Returns one section for each page that the splits need. */
export function renderSplits(workoutSplits: WorkoutSplits, activityType: ActivityType): Markup[] {
  const { segments, fastestIndex } = workoutSplits;
  const layout: SplitLayout = {
    ...workoutSplits,
    paceLabel: getPaceOrSpeedLabel(activityType),
    columns: OPTIONAL_COLUMNS.filter(({ field }) => segments.some((split) => split[field])),
  };
  return divideItems(segments, MAX_SECTION_SPLIT_COUNT).map((splits, index) => {
    const halves = divideItems(splits, Math.ceil(splits.length / 2));
    return html`<section class="splits">
      <div class="heading">
        <h2>${index === 0 ? 'Splits' : 'Splits, continued'}</h2>
        <small>${formatSplitsCaption(segments[fastestIndex])}</small>
      </div>
      <div class="columns">${halves.map((half) => renderTable(half, layout))}</div>
    </section>`;
  });
}

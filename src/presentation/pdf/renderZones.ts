import { formatElapsedTime } from '@/utils/numberFormat';
import type { Task } from '@/utils/task';
import type { WorkoutAnalysis } from '../detail/analyzeWorkout';
import { computeHeartRateZones, type HeartRateZone } from '../detail/heartRateZones';
import { html, renderBar, type Markup } from './markup';
import { PAGE_COLORS } from './pageStyles';

function renderRow({ number, activeSec, barFraction, color, rangeText }: HeartRateZone): Markup {
  return html`<tr>
    <td>Z${number}</td>
    <td><b>${formatElapsedTime(activeSec)}</b></td>
    <td class="wide">${renderBar(barFraction, PAGE_COLORS[color])}</td>
    <td>${rangeText}</td>
  </tr>`;
}

/** Returns a figure of a chart's size, or null without a maximum or a recorded heart rate. */
export function* renderZones(
  { record, metricCharts }: WorkoutAnalysis,
  maxHeartRateBpm: number | undefined,
): Task<Markup | null> {
  if (!maxHeartRateBpm || !metricCharts.some(({ kind }) => kind === 'heartRate')) return null;
  const zones = yield* computeHeartRateZones(record.content, maxHeartRateBpm);
  return html`<figure class="zones">
    <div class="heading">
      <h2>Heart rate zones</h2>
      <small>For a maximum of ${maxHeartRateBpm} bpm</small>
    </div>
    <table>
      ${zones.map(renderRow)}
    </table>
  </figure>`;
}

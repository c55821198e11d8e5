import { exceedsLimit, parseFieldText } from '@/editor/form/fieldText';
import type { DisplayFormat } from '@/types/settings';
import type { TotalMetricKind, TotalsByKind } from '@/workout/model/metric';
import { METRIC_DEFINITIONS, TOTAL_METRIC_KINDS } from '@/workout/model/metrics';
import type { WorkoutContent } from '@/workout/model/workout';
import {
  listKindsWithResolution,
  type TotalCurves,
  type UndividedTotalRule,
} from '@/workout/series/rangeTotals';
import type { CurveResolution } from '@/workout/series/totalCurve';
import { describeFormError } from '../editor/formErrorTexts';
import { formatMetricText } from '../format/metricFormat';
import { formatPartNames } from '../format/textFormat';

export type TotalTexts = Partial<Record<TotalMetricKind, string>>;

/** Parses the totals of one part of `content`, none of which can be more than the whole has. */
export function parsePartTotals(
  texts: TotalTexts,
  content: WorkoutContent,
  format: DisplayFormat,
): { totals: TotalsByKind; errors: TotalTexts } {
  const { activityType } = content;
  const totals: TotalsByKind = {};
  const errors: TotalTexts = {};
  for (const kind of TOTAL_METRIC_KINDS) {
    const { value, error } = parseFieldText(kind, texts[kind] ?? '', activityType, format);
    const wholeTotal = content.totals[kind] ?? 0;
    const [partText, wholeText] = [value ?? 0, wholeTotal].map((total) =>
      formatMetricText(kind, total, activityType, format),
    );
    if (error) errors[kind] = describeFormError(error, kind, activityType, format);
    else if (exceedsLimit(value, wholeTotal) && partText !== wholeText)
      errors[kind] = `The whole workout has ${wholeText}.`;
    else if (value !== null) totals[kind] = Math.min(value, wholeTotal);
  }
  return { totals, errors };
}

/** Returns the totals that a cut can only estimate, with the sentence that says how. */
export function describeEstimatedTotals(
  curves: TotalCurves,
  rule: UndividedTotalRule,
): { kinds: TotalMetricKind[]; message: string } {
  const listKinds = (resolution: CurveResolution): TotalMetricKind[] =>
    listKindsWithResolution(curves, resolution).filter(
      (kind) => !METRIC_DEFINITIONS[kind].isCarried,
    );
  const keptKinds = rule === 'keep' ? listKinds('none') : [];
  const kinds = TOTAL_METRIC_KINDS.filter((kind) =>
    [...listKinds('none'), ...listKinds('coarse')].includes(kind),
  );
  const proratedKinds = kinds.filter((kind) => !keptKinds.includes(kind));
  const sentences = [
    keptKinds.length > 0 &&
      `The recording doesn’t show when your ${formatPartNames(keptKinds)} added up, so all of it is kept.`,
    proratedKinds.length > 0 &&
      `The recording doesn’t show exactly when your ${formatPartNames(proratedKinds)} added up, so it’s divided by time.`,
    'If you know better, type it here.',
  ];
  return { kinds, message: sentences.filter(Boolean).join(' ') };
}

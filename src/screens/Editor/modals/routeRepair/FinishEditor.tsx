import PenLine from 'lucide-react-native/icons/pen-line';
import React, { useCallback, useState } from 'react';
import Notice from '@/components/common/Notice';
import RadioCard from '@/components/common/RadioCard';
import RowGroup from '@/components/common/RowGroup';
import SectionHeading from '@/components/common/SectionHeading';
import SegmentedControl from '@/components/common/SegmentedControl';
import Skeleton from '@/components/common/Skeleton';
import { CORNER_RADII } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { useDisplayFormat } from '@/context/SettingsContext';
import { MIN_REMAINDER_M } from '@/editor/routeRepair/course';
import { getFinishAnchors, planFinish } from '@/editor/routeRepair/planFinish';
import { describeDrawingStep } from '@/presentation/routeRepair/describeDrawing';
import {
  describeCourseProblem,
  describeFinishError,
  describeRemainder,
  listFinishParts,
  parseFinishTime,
} from '@/presentation/routeRepair/describeFinish';
import { formatElapsedTime } from '@/utils/numberFormat';
import type { RouteEdge } from '@/workout/route/courseRemainders';
import StatChanges from '../repair/StatChanges';
import ToolLayout, { type RepairToolProps } from '../repair/ToolLayout';
import CourseChoices from './CourseChoices';
import CourseRow from './CourseRow';
import FinishMap from './FinishMap';
import FinishParts from './FinishParts';
import FinishTimeRow from './FinishTimeRow';
import { useDrawing } from './useDrawing';
import { useFinishSource } from './useFinishSource';
import { useRoutePlan } from './useRoutePlan';
import { useTypedText } from './useTypedText';
import WaypointCard from './WaypointCard';

export const FINISH_TITLES = { title: 'Finish the route', subtitle: 'Add the missing part' };

/** Of the recorded distance. It sets how far a button moves a drawn point. */
const TYPICAL_MISSING_FRACTION = 0.25;

const EDGE_OPTIONS: { value: RouteEdge; label: string }[] = [
  { value: 'end', label: 'Stopped early' },
  { value: 'start', label: 'Started late' },
];

const FinishEditor: React.FC<RepairToolProps> = ({
  content,
  originals,
  request,
  onDirtyChange,
  ...layoutProps
}) => {
  const { getNowMs } = useServices();
  const format = useDisplayFormat();
  const drawing = useDrawing(onDirtyChange);
  const { course, isDrawn, edge, remainders, remainder, ...source } = useFinishSource(
    content,
    request.course,
  );
  const [typedMs, setTypedMs] = useState<number | null>(null);

  const courseProblem = remainders && describeCourseProblem(remainder, edge);
  const choices = remainders?.filter(({ lengthM }) => lengthM >= MIN_REMAINDER_M) ?? [];
  const waypoints = isDrawn ? drawing.waypoints : remainder?.points;
  const { plan, preview, command } = useRoutePlan(
    content,
    useCallback(
      () =>
        waypoints?.length && !courseProblem
          ? planFinish(content, { edge, waypoints, typedMs }, getNowMs())
          : null,
      [content, edge, waypoints, courseProblem, typedMs, getNowMs],
    ),
  );
  const timeMs = typedMs ?? plan?.activeMs;
  const timeField = useTypedText({
    value: typedMs,
    valueText: timeMs === undefined ? '' : formatElapsedTime(timeMs / 1000, true),
    parseText: (text) => parseFinishTime(text, format),
    onChange: setTypedMs,
  });

  const anchors = getFinishAnchors(content, edge);
  const handleChange = (): void => source.selectSource(null);
  return (
    <ToolLayout
      {...layoutProps}
      title={FINISH_TITLES.title}
      subtitle={isDrawn ? describeDrawingStep(drawing, anchors) : FINISH_TITLES.subtitle}
      command={timeField.isValid ? command : null}
      map={
        <FinishMap
          content={content}
          anchors={anchors}
          coursePoints={courseProblem ? undefined : remainder?.points}
          drawing={isDrawn ? drawing : undefined}
        />
      }
    >
      <SegmentedControl
        label="What the watch did"
        options={EDGE_OPTIONS}
        selectedValue={edge}
        onSelect={source.selectEdge}
      />
      {isDrawn && (
        <WaypointCard
          drawing={drawing}
          anchors={anchors}
          origin={anchors.start ?? content.route[0]}
          expectedM={(content.totals.distance ?? 0) * TYPICAL_MISSING_FRACTION}
        />
      )}
      {course || isDrawn ? (
        <RowGroup>
          {course ? (
            <CourseRow
              name={course.name}
              description={remainder && describeRemainder(remainder, content, format).description}
              onChange={handleChange}
            />
          ) : (
            <CourseRow name="Drawn on the map" icon={PenLine} onChange={handleChange} />
          )}
          {plan && (
            <FinishTimeRow
              field={timeField}
              isTyped={typedMs !== null}
              planError={plan.error && describeFinishError(plan.error, content)}
            />
          )}
        </RowGroup>
      ) : (
        <>
          <SectionHeading title="Take the missing part from" variant="caption" />
          <CourseChoices
            content={content}
            originals={originals}
            onSelect={source.selectSource}
            onDraw={() => source.selectSource('drawing')}
          />
        </>
      )}
      {courseProblem && <Notice message={courseProblem} />}
      {course && !courseProblem && !plan && <Skeleton height={140} radius={CORNER_RADII.card} />}
      {choices.some((choice) => choice !== remainder) && (
        <>
          <SectionHeading title="It passes there more than once" variant="caption" />
          {choices.map((candidate) => (
            <RadioCard
              key={candidate.lengthM}
              {...describeRemainder(candidate, content, format)}
              isSelected={candidate === remainder}
              onSelect={() => source.selectRemainder(candidate)}
            />
          ))}
        </>
      )}
      {preview && (
        <>
          <FinishParts
            parts={listFinishParts(preview.section, preview.after.totals.distance ?? 0, format)}
          />
          <StatChanges before={preview.before} after={preview.after} />
        </>
      )}
    </ToolLayout>
  );
};

export default FinishEditor;

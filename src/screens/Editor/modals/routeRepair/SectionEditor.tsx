import React, { useCallback, useDeferredValue, useState } from 'react';
import Notice from '@/components/common/Notice';
import RowGroup from '@/components/common/RowGroup';
import SwitchRow from '@/components/common/SwitchRow';
import type { NamedCourse } from '@/editor/routeRepair/course';
import { getInitialMethod, planSection } from '@/editor/routeRepair/planSection';
import { describeDrawingStep } from '@/presentation/routeRepair/describeDrawing';
import { describeSectionError } from '@/presentation/routeRepair/describeSection';
import type { SectionSuggestion } from '@/presentation/routeRepair/sectionSuggestions';
import { formatElapsedTime } from '@/utils/numberFormat';
import { getPausedMs } from '@/workout/model/timeline';
import { getPositionAtTime } from '@/workout/route/routeSlices';
import { getSectionAnchors } from '@/workout/route/sectionAnchors';
import type { TotalCurve } from '@/workout/series/totalCurve';
import ToolLayout, { type RepairToolProps } from '../repair/ToolLayout';
import CourseChoices from './CourseChoices';
import CourseRow from './CourseRow';
import MethodSelector from './MethodSelector';
import SectionMap from './SectionMap';
import SectionOutcome from './SectionOutcome';
import SectionSuggestions from './SectionSuggestions';
import SectionTimeline from './SectionTimeline';
import { useDrawing } from './useDrawing';
import { useRoutePlan } from './useRoutePlan';
import { useSectionRange } from './useSectionRange';
import WaypointCard from './WaypointCard';

export const SECTION_TITLES = { title: 'Fix a section', subtitle: 'Drag or type its ends' };

interface SectionEditorProps extends RepairToolProps {
  distanceCurve: TotalCurve;
  suggestions: readonly SectionSuggestion[];
}

const SectionEditor: React.FC<SectionEditorProps> = ({
  content,
  originals,
  distanceCurve,
  suggestions,
  onDirtyChange,
  ...layoutProps
}) => {
  const [course, setCourse] = useState<NamedCourse | null>(null);
  const [isPauseRemoved, setIsPauseRemoved] = useState(false);
  const drawing = useDrawing(onDirtyChange);
  const selection = useSectionRange(content, distanceCurve, suggestions.at(0));
  const [method, setMethod] = useState(() => getInitialMethod(content, selection.range));

  const { range } = selection;
  const drawnPoints = drawing.waypoints;
  const { plan, preview, command } = useRoutePlan(
    content,
    useCallback(
      () => planSection(content, { range, method, drawnPoints, course, isPauseRemoved }),
      [content, range, method, drawnPoints, course, isPauseRemoved],
    ),
  );
  const errorText = plan?.error && describeSectionError(plan.error, method);

  const anchors = getSectionAnchors(content.route, range);
  const origin = getPositionAtTime(content.route, range.startMs);
  const pausedMs = getPausedMs(range.startMs, range.endMs, content.pauses);
  const mapRange = useDeferredValue(range);

  return (
    <ToolLayout
      {...layoutProps}
      title={SECTION_TITLES.title}
      subtitle={method === 'draw' ? describeDrawingStep(drawing, anchors) : SECTION_TITLES.subtitle}
      command={selection.isValid ? command : null}
      map={
        <SectionMap
          content={content}
          range={mapRange}
          method={method}
          courseLine={course ? preview?.line : undefined}
          drawing={method === 'draw' ? drawing : undefined}
          isInitiallyZoomed={suggestions.length > 0}
        />
      }
    >
      <MethodSelector method={method} onSelect={setMethod} />
      {method === 'draw' && (
        <WaypointCard
          drawing={drawing}
          anchors={anchors}
          origin={origin}
          expectedM={
            (distanceCurve.total * (selection.toSec - selection.fromSec)) / selection.durationSec
          }
        />
      )}
      {method === 'course' && !course && (
        <CourseChoices content={content} originals={originals} onSelect={setCourse} />
      )}
      {method === 'course' && course && (
        <RowGroup>
          <CourseRow name={course.name} onChange={() => setCourse(null)} />
        </RowGroup>
      )}
      {errorText && <Notice tone="error" message={errorText} />}
      <SectionTimeline content={content} selection={selection} />
      {suggestions.length > 0 && (
        <SectionSuggestions
          suggestions={suggestions}
          activityType={content.activityType}
          selection={selection}
        />
      )}
      {method !== 'pause' && pausedMs > 0 && (
        <RowGroup>
          <SwitchRow
            label="Count the pause as moving"
            description={`Adds ${formatElapsedTime(pausedMs / 1000)}, if you forgot to resume`}
            isOn={isPauseRemoved}
            onChange={setIsPauseRemoved}
          />
        </RowGroup>
      )}
      {preview && (
        <SectionOutcome preview={preview} method={method} recordedCurve={distanceCurve} />
      )}
    </ToolLayout>
  );
};

export default SectionEditor;

import { useCallback, useState } from 'react';
import { findRemainders, type NamedCourse } from '@/editor/routeRepair/course';
import { getLikelyEdge } from '@/editor/routeRepair/planFinish';
import { useTaskResult } from '@/hooks/useTaskResult';
import type { WorkoutContent } from '@/workout/model/workout';
import type { CourseRemainder, RouteEdge } from '@/workout/route/courseRemainders';

type Source = NamedCourse | 'drawing' | null;

interface FinishSource {
  course: NamedCourse | null;
  isDrawn: boolean;
  edge: RouteEdge;
  /** Null without a course, and while it is being matched. */
  remainders: readonly CourseRemainder[] | null;
  remainder: CourseRemainder | undefined;
  selectSource: (source: Source) => void;
  selectEdge: (edge: RouteEdge) => void;
  selectRemainder: (remainder: CourseRemainder) => void;
}

/** Where the added line comes from. What the athlete has not chosen is the likeliest choice. */
export function useFinishSource(
  content: WorkoutContent,
  initialCourse?: NamedCourse,
): FinishSource {
  const [source, selectSource] = useState<Source>(initialCourse ?? null);
  const [chosenEdge, selectEdge] = useState<RouteEdge | null>(null);
  const [chosenRemainder, selectRemainder] = useState<CourseRemainder | null>(null);
  const course = source === 'drawing' ? null : source;
  const match = useTaskResult(
    useCallback(
      function* () {
        return course && { course, byEdge: yield* findRemainders(content.route, course.tracks) };
      },
      [content, course],
    ),
  );

  const remaindersByEdge = match?.course === course ? match.byEdge : null;
  const edge = chosenEdge ?? getLikelyEdge(content, remaindersByEdge);
  const remainders = remaindersByEdge?.[edge] ?? null;
  const remainder =
    remainders?.find((candidate) => candidate === chosenRemainder) ?? remainders?.at(0);
  return {
    course,
    isDrawn: source === 'drawing',
    edge,
    remainders,
    remainder,
    selectSource,
    selectEdge,
    selectRemainder,
  };
}

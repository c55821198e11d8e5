import { useCallback } from 'react';
import type { RepairCommand } from '@/editor/commands/command';
import type { RoutePlan } from '@/editor/routeRepair/routePlan';
import { useTaskResult } from '@/hooks/useTaskResult';
import { createRoutePreview, type RoutePreview } from '@/presentation/routeRepair/routePreview';
import type { Task } from '@/utils/task';
import type { WorkoutContent } from '@/workout/model/workout';

interface RoutePlanState<Plan> {
  /** This and `preview` stay until the next ones are complete, so that the screen does not flicker. */
  plan: Plan | null;
  preview: RoutePreview | null;
  /** Null while `plan` belongs to earlier choices. */
  command: RepairCommand | null;
}

/** `createPlan` must be memoized, and returns null while there is nothing to plan. */
export function useRoutePlan<Plan extends RoutePlan<string>>(
  content: WorkoutContent,
  createPlan: () => Task<Plan> | null,
): RoutePlanState<Plan> {
  const result = useTaskResult(
    useCallback(
      function* () {
        const task = createPlan();
        const plan = task && (yield* task);
        const preview = plan?.section ? yield* createRoutePreview(content, plan.section) : null;
        return { createPlan, plan, preview };
      },
      [content, createPlan],
    ),
  );
  const { plan = null, preview = null } = result ?? {};
  return { plan, preview, command: (result?.createPlan === createPlan && plan?.command) || null };
}

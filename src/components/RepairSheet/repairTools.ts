import type { LucideIcon } from 'lucide-react-native';
import Goal from 'lucide-react-native/icons/goal';
import Flag from 'lucide-react-native/icons/flag';
import Layers2 from 'lucide-react-native/icons/layers-2';
import Merge from 'lucide-react-native/icons/merge';
import Scissors from 'lucide-react-native/icons/scissors';
import Spline from 'lucide-react-native/icons/spline';
import Split from 'lucide-react-native/icons/split';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import WavesLadder from 'lucide-react-native/icons/waves-ladder';
import type { RepairTool } from '@/editor/commands/command';
import {
  canCleanUp,
  canCombine,
  canEditLaps,
  canEditLengths,
  canJoin,
  canRedrawRoute,
  canSplit,
  canTrim,
  type RepairTarget,
} from '@/presentation/repair/toolAvailability';

interface RepairToolDefinition {
  name: string;
  /** What went wrong, in the athlete's words. It is the title of the tool's row. */
  problem: string;
  /** What the tool does. It follows `name` below that title. */
  effect: string;
  icon: LucideIcon;
  isApplicable: (target: RepairTarget) => boolean;
  /** What to do instead, when a suggestion has led to the tool and it does not apply. */
  alternative?: string;
}

/** In the order of the sheet. The editor's `TOOL_COMPONENTS` has the component of each. */
export const REPAIR_TOOLS: Record<RepairTool, RepairToolDefinition> = {
  lengths: {
    name: 'Lengths',
    problem: 'Wrong pool or length count',
    effect: 'corrects both, and strokes',
    icon: WavesLadder,
    isApplicable: canEditLengths,
    alternative: 'This swim has no recorded lengths or pool. Type its true distance instead.',
  },
  trim: {
    name: 'Trim',
    problem: 'Forgot to stop',
    effect: 'cuts off the start or the end',
    icon: Scissors,
    isApplicable: canTrim,
  },
  cleanUp: {
    name: 'Clean up',
    problem: 'Spikes or long stops',
    effect: 'finds and removes them',
    icon: WandSparkles,
    isApplicable: canCleanUp,
  },
  fixSection: {
    name: 'Fix a section',
    problem: 'GPS drift, a gap or a lift',
    effect: 'redraws or pauses it',
    icon: Spline,
    isApplicable: canRedrawRoute,
  },
  finishRoute: {
    name: 'Finish the route',
    problem: 'Stopped early or started late',
    effect: 'adds the missing part',
    icon: Goal,
    isApplicable: canRedrawRoute,
  },
  combine: {
    name: 'Combine',
    problem: 'Recorded on two devices',
    effect: 'takes the best of both',
    icon: Layers2,
    isApplicable: canCombine,
  },
  join: {
    name: 'Join',
    problem: 'Recorded in two parts',
    effect: 'turns them into one workout',
    icon: Merge,
    isApplicable: canJoin,
  },
  split: {
    name: 'Split',
    problem: 'Two activities in one',
    effect: 'makes a workout of each',
    icon: Split,
    isApplicable: canSplit,
  },
  laps: {
    name: 'Laps',
    problem: 'Missed or extra laps',
    effect: 'adds, moves and removes marks',
    icon: Flag,
    isApplicable: canEditLaps,
  },
};

export function listApplicableTools(target: RepairTarget): RepairTool[] {
  const tools = Object.keys(REPAIR_TOOLS) as RepairTool[];
  return tools.filter((tool) => REPAIR_TOOLS[tool].isApplicable(target));
}

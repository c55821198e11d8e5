import type React from 'react';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Notice from '@/components/common/Notice';
import type { ToolCommand } from '@/editor/commands/command';

const TOOL_MESSAGES: Record<ToolCommand['type'], string> = {
  trim: 'Trimmed. Save to keep it.',
  split: 'Split in two. Save to keep both parts.',
  join: 'Joined into one workout. Save to keep it.',
  cleanUp: 'Cleaned up. Save to keep it.',
  fixSection: 'Section fixed. Save to keep it.',
  finishRoute: 'Route finished. Save to keep it.',
  combine: 'Combined into one workout. Save to keep it.',
  laps: 'Laps changed. Save to keep them.',
  lengths: 'Lengths changed. Save to keep them.',
  import: 'File imported. Save to keep it.',
  altitudes: 'Altitudes added. Save to keep them.',
  extend: 'Extended. Save to keep it.',
  removeRoute: 'Route removed.',
};

interface ToolNoticeProps {
  command: ToolCommand;
}

/** Confirms the tool that was just applied. */
const ToolNotice: React.FC<ToolNoticeProps> = ({ command }) => (
  <Notice tone="info" icon={CircleCheck} message={TOOL_MESSAGES[command.type]} />
);

export default ToolNotice;

import React, { useState } from 'react';
import { isFieldCommand } from '@/editor/commands/command';
import type { DraftHistory } from '@/editor/history/draftHistory';
import type { StackRouteParams } from '@/navigation/routeParams';
import type { ToolRequest } from '../modals/repair/ToolLayout';
import OutsideDataNotice from './OutsideDataNotice';
import RepairTools from './RepairTools';
import RouteSection from './RouteSection';
import SplitParts from './SplitParts';
import ToolNotice from './ToolNotice';
import UnreadableNotice from './UnreadableNotice';

interface RecordingSectionProps {
  history: DraftHistory;
  params: StackRouteParams['Editor'];
}

/** The route, the repair tools and their results. */
const RecordingSection: React.FC<RecordingSectionProps> = ({ history, params }) => {
  const { draft, commands } = history;
  const lastCommand = commands.at(-1);
  const { content, originals, secondPart } = draft;
  const isRepairable = originals.length > 0 || commands.some(({ type }) => type === 'import');
  const { tool } = params;
  const [request, setRequest] = useState<ToolRequest | null>(
    tool && tool !== 'elevation' ? { ...params, tool } : null,
  );

  return (
    <>
      {originals.map((original) => (
        <UnreadableNotice
          key={original.summary.id}
          original={original}
          routeOrigin={draft.routeOrigin}
        />
      ))}
      <OutsideDataNotice content={content} />
      <RouteSection
        history={history}
        fileUri={params.fileUri}
        onFinishRoute={(course) => setRequest({ tool: 'finishRoute', course })}
      />
      {isRepairable && <RepairTools draft={draft} request={request} onRequestChange={setRequest} />}
      {lastCommand && !isFieldCommand(lastCommand) && <ToolNotice command={lastCommand} />}
      {secondPart && <SplitParts firstPart={content} secondPart={secondPart} />}
    </>
  );
};

// A keystroke changes neither prop, so the map is not rendered again.
export default React.memo(RecordingSection);

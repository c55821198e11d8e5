import React from 'react';
import type { DraftHistory } from '@/editor/draft/draft';
import type { StackRouteParams } from '@/navigation/routeParams';
import RepairTools from './RepairTools';
import RouteSection from './RouteSection';
import SplitParts from './SplitParts';
import UndoNotice from './UndoNotice';
import UnreadableNotice from './UnreadableNotice';

interface RecordingSectionProps {
  history: DraftHistory;
  params: StackRouteParams['Editor'];
}

/** The route, the repair tools and their results. */
const RecordingSection: React.FC<RecordingSectionProps> = ({ history, params }) => {
  const { checkpoint, draft, lastAction } = history;
  const { content, originals, secondPart } = draft;

  return (
    <>
      {originals.map((original) => (
        <UnreadableNotice key={original.summary.id} original={original} history={history} />
      ))}
      <RouteSection content={content} isPatch={originals.length > 0} fileUri={params.fileUri} />
      <RepairTools
        draft={draft}
        initialTool={params.tool === 'elevation' ? undefined : params.tool}
        joinWorkoutId={params.joinWorkoutId}
      />
      {lastAction && <UndoNotice action={lastAction.type} hasLaterChanges={draft !== checkpoint} />}
      {secondPart && <SplitParts firstPart={content} secondPart={secondPart} />}
    </>
  );
};

// A keystroke changes neither prop, so the map is not rendered again.
export default React.memo(RecordingSection);

import React from 'react';
import type { DraftHistory } from '@/types/draft';
import type { StackRouteParams } from '@/types/navigation';
import { useEditorControls } from '../hooks/useEditorControls';
import RepairNotice from './RepairNotice';
import RepairTools from './RepairTools';
import RouteSection from './RouteSection';
import SecondPartCard from './SecondPartCard';
import UnreadableNotice from './UnreadableNotice';

interface RecordingSectionProps {
  history: DraftHistory;
  params: StackRouteParams['Editor'];
}

/** The route, the repair tools and their results. */
const RecordingSection: React.FC<RecordingSectionProps> = ({ history, params }) => {
  const { controller } = useEditorControls();
  const { baseline, draft, lastRepair } = history;
  const { content, originals, secondPart } = draft;
  const commitFields = (): Promise<boolean> => controller.commitFields();

  return (
    <>
      {originals.map((original) => (
        <UnreadableNotice key={original.summary.id} original={original} history={history} />
      ))}
      <RouteSection
        content={content}
        isPatch={originals.length > 0}
        fileUri={params.fileUri}
        commitFields={commitFields}
        onChange={(change) => controller.applyRouteChange(change)}
      />
      <RepairTools
        content={content}
        originals={originals}
        hasSecondPart={secondPart !== null}
        initialTool={params.tool === 'elevation' ? undefined : params.tool}
        joinWorkoutId={params.joinWorkoutId}
        commitFields={commitFields}
        onApply={(result) => controller.applyRepair(result)}
      />
      {lastRepair && <RepairNotice tool={lastRepair.tool} hasLaterChanges={draft !== baseline} />}
      {secondPart && <SecondPartCard content={secondPart} />}
    </>
  );
};

// A keystroke changes neither prop, so the map is not rendered again.
export default React.memo(RecordingSection);

import React, { useState } from 'react';
import Button from '@/components/common/Button';
import Dialog from '@/components/common/Dialog';
import FooterBar, { FOOTER_BUTTON_STYLE } from '@/components/common/FooterBar';
import { useServices } from '@/context/ServicesContext';
import { useSuggestions } from '@/context/SuggestionsContext';
import { useShowToast } from '@/context/ToastContext';
import type { ReplacedOriginal } from '@/history/links/replacedOriginals';
import { useOpenLink } from '@/hooks/useOpenLink';
import { useStoreTexts } from '@/hooks/useStoreTexts';
import { compareRanges } from '@/utils/timeRanges';
import type { WorkoutSummary } from '@/workout/model/workout';

interface OriginalActionsProps {
  original: ReplacedOriginal;
}

const OriginalActions: React.FC<OriginalActionsProps> = ({ original }) => {
  const { runner, replacementLinks } = useServices();
  const { dismissSuggestion } = useSuggestions();
  const { openStoreLabel } = useStoreTexts();
  const openLink = useOpenLink();
  const showToast = useShowToast();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { link, summary, copies } = original;

  const updateLink = (methodName: 'keepBoth' | 'markRemoved'): void => {
    runner
      .runExclusively(() => replacementLinks[methodName](link.original.key))
      .catch(() => showToast('That couldn’t be saved. Try again.'));
  };

  const handleKeepBoth = (keptSummary: WorkoutSummary): void => {
    setIsDialogOpen(false);
    for (const copy of copies) {
      const [earlier, later] = [keptSummary, copy].sort(compareRanges);
      dismissSuggestion({ kind: 'duplicates', workouts: [earlier, later] });
    }
    updateLink('keepBoth');
  };

  return (
    <>
      <FooterBar>
        <Button
          label={summary ? 'Keep both' : 'I removed it'}
          variant="tinted"
          onPress={() => (summary ? setIsDialogOpen(true) : updateLink('markRemoved'))}
          style={FOOTER_BUTTON_STYLE}
        />
        <Button
          label={openStoreLabel}
          onPress={() => openLink('openHealthData')}
          style={FOOTER_BUTTON_STYLE}
        />
      </FooterBar>
      {isDialogOpen && summary && (
        <Dialog
          title="Keep both workouts?"
          message={`The original from ${summary.sourceName} and your fixed copy will both count in your totals.`}
          actions={[{ label: 'Keep both', onPress: () => handleKeepBoth(summary) }]}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
};

export default OriginalActions;

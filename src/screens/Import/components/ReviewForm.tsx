import React, { useMemo, useState } from 'react';
import { REVIEW_GROUPS, type Review, type ReviewGroup } from '@/batchJob/import/reviewCandidates';
import {
  groupEntries,
  isSelected,
  NO_FILTER,
  setSelected,
  type ReviewChoices,
} from '@/batchJob/import/reviewSelection';
import type { ScanFailure } from '@/batchJob/import/scanImport';
import RowGroup from '@/components/common/RowGroup';
import ScrollBody from '@/components/common/ScrollBody';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useStoreTexts } from '@/hooks/useStoreTexts';
import { describeGroup } from '@/presentation/import/reviewTexts';
import type { GroupProps } from '../groupProps';
import type { ImportReview } from '../hooks/useImportReview';
import GroupModal from '../modals/GroupModal';
import FilterRows from './FilterRows';
import GroupRow from './GroupRow';
import ReviewFooter from './ReviewFooter';
import ReviewHeadline from './ReviewHeadline';
import ReviewNotices from './ReviewNotices';
import UncheckedPartsNotice from './UncheckedPartsNotice';

interface ReviewFormProps {
  review: Review;
  failures: readonly ScanFailure[];
  batchId: string;
  isUpdating: boolean;
  onEnterValues: ImportReview['setValues'];
  onCheckMore: () => void;
}

const ReviewForm: React.FC<ReviewFormProps> = ({
  review: { entries, isQuotaSpent },
  failures,
  batchId,
  isUpdating,
  onEnterValues,
  onCheckMore,
}) => {
  const format = useDisplayFormat();
  const { storeName } = useStoreTexts();
  const [filter, setFilter] = useState(NO_FILTER);
  const [choices, setChoices] = useState<ReviewChoices>(new Map());
  const [openGroup, setOpenGroup] = useState<ReviewGroup | null>(null);
  const groups = useMemo(() => groupEntries(entries, filter), [entries, filter]);
  const selectedEntries = useMemo(
    () =>
      REVIEW_GROUPS.flatMap((group) => groups[group].filter((entry) => isSelected(entry, choices))),
    [groups, choices],
  );

  const getGroupProps = (group: ReviewGroup): GroupProps => {
    const groupFailures = group === 'unreadable' ? failures : [];
    const content = { entries: groups[group], count: groups[group].length + groupFailures.length };
    return {
      ...content,
      group,
      failures: groupFailures,
      texts: describeGroup(group, content, storeName, format),
      selectedCount: selectedEntries.filter((entry) => entry.group === group).length,
      onSelect: (changedEntries, isOn) => setChoices(setSelected(choices, changedEntries, isOn)),
    };
  };
  const allGroupProps = REVIEW_GROUPS.map(getGroupProps);
  const shownGroupProps = allGroupProps.filter(({ count }) => count > 0);
  const openGroupProps = allGroupProps.find(({ group }) => group === openGroup);

  return (
    <>
      <ScrollBody>
        <ReviewNotices failures={failures} groups={groups} />
        <UncheckedPartsNotice
          entries={groups.present}
          isQuotaSpent={isQuotaSpent}
          isChecking={isUpdating}
          onCheck={onCheckMore}
        />
        <ReviewHeadline entries={entries} groups={groups} selectedEntries={selectedEntries} />
        {shownGroupProps.length > 0 && (
          <RowGroup>
            {shownGroupProps.map((props) => (
              <GroupRow key={props.group} {...props} onOpen={() => setOpenGroup(props.group)} />
            ))}
          </RowGroup>
        )}
        {entries.length > 1 && (
          <FilterRows entries={entries} filter={filter} onChange={setFilter} />
        )}
      </ScrollBody>
      <ReviewFooter
        selectedEntries={selectedEntries}
        batchId={batchId}
        isUpdating={isUpdating}
        isAllPresent={entries.every(({ group }) => group === 'present')}
      />
      {openGroupProps && (
        <GroupModal
          {...openGroupProps}
          choices={choices}
          onEnterValues={onEnterValues}
          onClose={() => setOpenGroup(null)}
        />
      )}
    </>
  );
};

export default ReviewForm;

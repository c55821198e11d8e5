import React, { useState } from 'react';
import type { ReviewEntry } from '@/batchJob/import/reviewCandidates';
import type { ReviewFilter } from '@/batchJob/import/reviewSelection';
import Button from '@/components/common/Button';
import { FOOTER_BUTTON_STYLE } from '@/components/common/FooterBar';
import ListRow from '@/components/common/ListRow';
import RowGroup from '@/components/common/RowGroup';
import Sheet from '@/components/common/Sheet';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useNowMs } from '@/hooks/useNowMs';
import { ACTIVITY_APPEARANCE } from '@/presentation/activityAppearance';
import { formatDateRange } from '@/presentation/history/filterChips';
import ActivityChoices from './ActivityChoices';
import DateChoices from './DateChoices';

export interface FilterProps {
  /** Newest first. */
  entries: readonly ReviewEntry[];
  filter: ReviewFilter;
  onChange: (filter: ReviewFilter) => void;
}

const FilterRows: React.FC<FilterProps> = (props) => {
  const { filter } = props;
  const [openTitle, setOpenTitle] = useState<'Dates' | 'Activities' | null>(null);
  const datesText = formatDateRange(filter, useDisplayFormat(), useNowMs());
  const activitiesText = filter.activityTypes
    .map((type) => ACTIVITY_APPEARANCE[type].label)
    .join(', ');
  const handleClose = (): void => setOpenTitle(null);
  return (
    <>
      <RowGroup>
        <ListRow label="Dates" value={datesText || 'All'} onPress={() => setOpenTitle('Dates')} />
        <ListRow
          label="Activities"
          value={activitiesText || 'All'}
          onPress={() => setOpenTitle('Activities')}
        />
      </RowGroup>
      {openTitle && (
        <Sheet
          title={openTitle}
          footer={<Button label="Done" onPress={handleClose} style={FOOTER_BUTTON_STYLE} />}
          onClose={handleClose}
        >
          {openTitle === 'Dates' ? <DateChoices {...props} /> : <ActivityChoices {...props} />}
        </Sheet>
      )}
    </>
  );
};

export default FilterRows;

import CalendarX from 'lucide-react-native/icons/calendar-x';
import React from 'react';
import NoticeLink from '@/components/common/NoticeLink';
import NoticeLinkGroup from '@/components/common/NoticeLinkGroup';
import { useDisplayFormat } from '@/context/SettingsContext';
import type { HistoryGap } from '@/history/gaps/findGaps';
import { getPeriod, type Period } from '@/history/totals/period';
import { formatGapDates } from '@/presentation/history/gapTexts';

/** The calendars mark the older gaps too. */
const MAX_LINK_COUNT = 3;

interface GapLinksProps {
  gaps: readonly HistoryGap[];
  onOpenMonth: (month: Period) => void;
}

/** Leads to the months in which the latest of `gaps` start. */
const GapLinks: React.FC<GapLinksProps> = ({ gaps, onOpenMonth }) => {
  const format = useDisplayFormat();
  if (gaps.length === 0) return null;
  return (
    <NoticeLinkGroup>
      {gaps.slice(0, MAX_LINK_COUNT).map((gap) => (
        <NoticeLink
          key={gap.from}
          icon={CalendarX}
          label={`No workouts ${formatGapDates(gap, format)}`}
          onPress={() => onOpenMonth(getPeriod(gap.from, 'month'))}
        />
      ))}
    </NoticeLinkGroup>
  );
};

export default GapLinks;

import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import React, { useCallback, useState } from 'react';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useTheme } from '@/context/ThemeContext';
import { useTaskResult } from '@/hooks/useTaskResult';
import {
  formatCalendarDate,
  formatClockTime,
  formatTimeZone,
} from '@/presentation/format/dateFormat';
import type { TimeZoneId } from '@/types/time';
import { searchTimeZones } from '@/utils/searchTimeZones';
import { getDeviceTimeZone } from '@/utils/timeZone';
import AppText from './common/AppText';
import ListRow from './common/ListRow';
import RowGroup from './common/RowGroup';
import SearchField from './common/SearchField';
import Sheet from './common/Sheet';
import StateMessage from './common/StateMessage';

interface TimeZoneSheetProps {
  startMs: number;
  selectedZone: TimeZoneId;
  onSelect: (timeZone: string) => void;
  onClose: () => void;
}

const TimeZoneSheet: React.FC<TimeZoneSheetProps> = ({
  startMs,
  selectedZone,
  onSelect,
  onClose,
}) => {
  const { colors } = useTheme();
  const format = useDisplayFormat();
  const [searchText, setSearchText] = useState('');

  const findZones = useCallback(() => {
    const preferredZones = [selectedZone, getDeviceTimeZone()].filter((zone) => zone !== null);
    return searchTimeZones(searchText, preferredZones);
  }, [searchText, selectedZone]);
  const zones = useTaskResult(findZones);

  const renderZone = (zone: string): React.ReactNode => {
    const dateText = formatCalendarDate(startMs, zone, format, 'weekday');
    return (
      <ListRow
        key={zone}
        label={formatTimeZone(startMs, zone)}
        description={`Starts ${dateText}, ${formatClockTime(startMs, zone, format)}`}
        trailing={zone === selectedZone ? <Check size={20} color={colors.accent} /> : null}
        onPress={() => onSelect(zone)}
      />
    );
  };

  return (
    <Sheet
      title="Time zone"
      onClose={onClose}
      header={<SearchField label="Search cities" text={searchText} onChangeText={setSearchText} />}
    >
      {zones?.length === 0 ? (
        <StateMessage
          icon={SearchX}
          title="No time zone found"
          message="Try the capital, or the largest city nearby."
        />
      ) : (
        <>
          <AppText variant="secondary" color="secondary">
            The workout stays at the same moment. Only its local time changes.
          </AppText>
          {zones && <RowGroup>{zones.map(renderZone)}</RowGroup>}
        </>
      )}
    </Sheet>
  );
};

export default TimeZoneSheet;

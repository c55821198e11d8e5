import React from 'react';
import ListRow from '@/components/common/ListRow';
import RowGroup from '@/components/common/RowGroup';
import SectionHeading from '@/components/common/SectionHeading';
import { formatTimeZone } from '@/presentation/format/dateFormat';
import type { WorkoutSummary } from '@/workout/model/workout';

interface SourceSectionProps {
  summary: WorkoutSummary;
}

const SourceSection: React.FC<SourceSectionProps> = ({ summary }) => {
  const { sourceName, deviceName, deviceModel, startMs, timeZone } = summary;
  const deviceText = deviceName || deviceModel || 'Not recorded';
  return (
    <>
      <SectionHeading title="Source" />
      <RowGroup>
        <ListRow label="App" value={sourceName} />
        <ListRow label="Device" value={deviceText} />
        {deviceModel && deviceModel !== deviceText && <ListRow label="Model" value={deviceModel} />}
        <ListRow label="Time zone" value={formatTimeZone(startMs, timeZone)} />
      </RowGroup>
    </>
  );
};

export default SourceSection;

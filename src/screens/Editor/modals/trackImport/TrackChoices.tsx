import React from 'react';
import ActivityIcon from '@/components/ActivityIcon';
import AppText from '@/components/common/AppText';
import ListRow from '@/components/common/ListRow';
import RowGroup from '@/components/common/RowGroup';
import { useDisplayFormat } from '@/context/SettingsContext';
import type { ImportedTrack } from '@/formats/track';
import { describeTrackChoice } from '@/presentation/editor/describeTrack';
import { formatCount } from '@/presentation/format/textFormat';
import type { ImportedFile } from '../../hooks/useTrackFile';

interface TrackChoicesProps {
  file: ImportedFile;
  onSelect: (track: ImportedTrack) => void;
}

const TrackChoices: React.FC<TrackChoicesProps> = ({ file, onSelect }) => {
  const format = useDisplayFormat();
  return (
    <>
      <AppText variant="paragraph" color="body">
        {`${file.fileName} holds ${formatCount(file.tracks.length, 'workout', format)}. To add them all, use Import on your workout list.`}
      </AppText>
      <RowGroup>
        {file.tracks.map((track, index) => (
          <ListRow
            key={index}
            {...describeTrackChoice(track, format)}
            leading={<ActivityIcon activityType={track.activityType ?? 'other'} size={36} />}
            onPress={() => onSelect(track)}
          />
        ))}
      </RowGroup>
    </>
  );
};

export default TrackChoices;

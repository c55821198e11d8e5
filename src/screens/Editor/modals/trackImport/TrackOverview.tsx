import React from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import Card from '@/components/common/Card';
import Notice from '@/components/common/Notice';
import { SPACE_SCALE } from '@/constants/theme';
import { useDisplayFormat } from '@/context/SettingsContext';
import type { ImportOptions } from '@/editor/trackImport/importOptions';
import { describeTrackContents, listTrackNotes } from '@/presentation/editor/describeTrack';
import RoutePreview from '../../components/RoutePreview';

interface TrackOverviewProps {
  fileName: string;
  options: ImportOptions;
  /** Whether to say what importing the file involves. */
  hasNotes: boolean;
}

const TrackOverview: React.FC<TrackOverviewProps> = ({ fileName, options, hasNotes }) => {
  const format = useDisplayFormat();
  const { track } = options;
  return (
    <>
      <Card isPadded={false}>
        {track.route.length > 0 && <RoutePreview content={track} height={150} />}
        <View style={styles.caption}>
          <AppText variant="rowTitle" numberOfLines={2}>
            {fileName}
          </AppText>
          <AppText variant="small" color="secondary">
            {describeTrackContents(track, format)}
          </AppText>
        </View>
      </Card>
      {hasNotes && listTrackNotes(options).map((note) => <Notice key={note} message={note} />)}
    </>
  );
};

const styles = StyleSheet.create({
  caption: { paddingHorizontal: SPACE_SCALE.lg, paddingVertical: SPACE_SCALE.md, gap: 2 },
});

export default TrackOverview;

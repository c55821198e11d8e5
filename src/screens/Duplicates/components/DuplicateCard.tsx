import React from 'react';
import { StyleSheet, View } from 'react-native';
import ActivityIcon from '@/components/ActivityIcon';
import AppText from '@/components/common/AppText';
import Card from '@/components/common/Card';
import Touchable from '@/components/common/Touchable';
import MarkBadge from '@/components/MarkBadge';
import SvgRouteMap from '@/components/SvgRouteMap/SvgRouteMap';
import { MAX_DENSE_FONT_SCALE } from '@/constants/fontScale';
import { SPACE_SCALE } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { useIsFixed } from '@/hooks/useIsFixed';
import { useRouteLines } from '@/hooks/useRouteLines';
import type { WorkoutRecord } from '@/workout/model/workout';

const MAP_PADDING = { top: 14, right: 14, bottom: 14, left: 14 };

interface DuplicateCardProps {
  record: WorkoutRecord;
  onPress: () => void;
}

/** Heads one column of the comparison: the route, source and device of one copy. */
const DuplicateCard: React.FC<DuplicateCardProps> = ({ record, onPress }) => {
  const { colors } = useTheme();
  const { activityType, sourceName, deviceName, deviceModel } = record.summary;
  const lines = useRouteLines(record.content);
  const isFixed = useIsFixed(record.summary);
  return (
    <Touchable
      aria-label={`Open the ${isFixed ? 'fixed' : sourceName} workout`}
      onPress={onPress}
      style={styles.column}
    >
      <Card isPadded={false} style={styles.card}>
        <View style={[styles.preview, { backgroundColor: colors.mapGround }]}>
          {record.content.route.length > 0 ? (
            <SvgRouteMap lines={lines} padding={MAP_PADDING} style={StyleSheet.absoluteFill} />
          ) : (
            <ActivityIcon activityType={activityType} size={56} />
          )}
          {isFixed && (
            <View style={styles.mark}>
              <MarkBadge mark="fixed" />
            </View>
          )}
        </View>
        <View style={styles.texts}>
          <AppText
            variant="rowTitle"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
          >
            {sourceName}
          </AppText>
          <AppText
            variant="small"
            color="secondary"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
          >
            {deviceName || deviceModel || 'No device named'}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  column: { flex: 1 },
  card: { flexGrow: 1 },
  preview: { height: 120, alignItems: 'center', justifyContent: 'center' },
  mark: { position: 'absolute', top: SPACE_SCALE.sm, left: SPACE_SCALE.sm },
  texts: { padding: SPACE_SCALE.md, gap: 1 },
});

export default DuplicateCard;

import React from 'react';
import { StyleSheet, View, type StyleProp, type TextStyle } from 'react-native';
import AppText from '@/components/common/AppText';
import { listTickOffsetsSec } from '@/presentation/repair/timelineChart';
import { formatElapsedTime } from '@/utils/numberFormat';

const TICK_WIDTH = 72;

interface TimelineAxisProps {
  durationSec: number;
}

const TimelineAxis: React.FC<TimelineAxisProps> = ({ durationSec }) => {
  const renderLabel = (offsetSec: number, style?: StyleProp<TextStyle>): React.ReactNode => (
    <AppText
      key={offsetSec}
      variant="small"
      color="secondary"
      maxFontSizeMultiplier={1.1}
      style={[styles.label, style]}
    >
      {formatElapsedTime(offsetSec)}
    </AppText>
  );
  return (
    <View aria-hidden style={styles.axis}>
      {renderLabel(0)}
      {listTickOffsetsSec(durationSec).map((offsetSec) =>
        renderLabel(offsetSec, [styles.tick, { left: `${(offsetSec / durationSec) * 100}%` }]),
      )}
      {renderLabel(durationSec)}
    </View>
  );
};

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', justifyContent: 'space-between', paddingBottom: 2 },
  label: { fontSize: 12 },
  tick: {
    position: 'absolute',
    width: TICK_WIDTH,
    marginLeft: -TICK_WIDTH / 2,
    textAlign: 'center',
  },
});

export default React.memo(TimelineAxis);

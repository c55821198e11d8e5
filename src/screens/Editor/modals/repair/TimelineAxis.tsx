import React from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import { listTickOffsetsSec } from '@/editing/repair/timelineChart';
import { formatElapsedTime } from '@/utils/numberFormat';

const LABEL_WIDTH = 72;

interface TimelineAxisProps {
  durationSec: number;
}

const TimelineAxis: React.FC<TimelineAxisProps> = ({ durationSec }) => (
  <View aria-hidden style={styles.axis}>
    {listTickOffsetsSec(durationSec).map((offsetSec) => (
      <AppText
        key={offsetSec}
        variant="small"
        color="secondary"
        maxFontSizeMultiplier={1.1}
        style={[
          styles.label,
          offsetSec > 0 && styles.centered,
          { left: `${(offsetSec / durationSec) * 100}%` },
        ]}
      >
        {formatElapsedTime(offsetSec)}
      </AppText>
    ))}
  </View>
);

const styles = StyleSheet.create({
  axis: { height: 20 },
  label: { position: 'absolute', width: LABEL_WIDTH, fontSize: 12 },
  centered: { marginLeft: -LABEL_WIDTH / 2, textAlign: 'center' },
});

export default React.memo(TimelineAxis);

import React from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import AppText from '@/components/common/AppText';
import MeasurementText from '@/components/common/MeasurementText';
import RowGroup from '@/components/common/RowGroup';
import { SPACE_SCALE } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { joinMeasurement } from '@/presentation/format/metricFormat';
import type { FinishPart } from '@/presentation/routeRepair/describeFinish';

/** With less room than this, at the default text size, the stats move below the heading. */
const MIN_HEADING_WIDTH = 120;
/** The lines of the map, in the order of `parts`. */
const SWATCHES = [
  { color: 'distance', dashes: undefined },
  { color: 'routeEdit', dashes: '9 4' },
] as const;

interface FinishPartsProps {
  /** The recorded part, then the added one. */
  parts: readonly FinishPart[];
}

/** The map's legend, with the stats of each part. */
const FinishParts: React.FC<FinishPartsProps> = ({ parts }) => {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <RowGroup>
      {parts.map(({ label, description, distance, timeAndPace }, index) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${joinMeasurement(distance)}, ${timeAndPace}. ${description}`}
          style={styles.row}
        >
          <View style={[styles.heading, { flexBasis: MIN_HEADING_WIDTH * fontScale }]}>
            <Svg width={22} height={4}>
              <Path
                d="M0 2H22"
                stroke={colors[SWATCHES[index].color]}
                strokeWidth={4}
                strokeDasharray={SWATCHES[index].dashes}
              />
            </Svg>
            <View style={styles.labels}>
              <AppText variant="rowTitle">{label}</AppText>
              <AppText variant="small" color="secondary">
                {description}
              </AppText>
            </View>
          </View>
          <View style={styles.stats}>
            <MeasurementText measurement={distance} variant="section" />
            <AppText variant="small" color="secondary" isTabular>
              {timeAndPace}
            </AppText>
          </View>
        </View>
      ))}
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  row: {
    paddingVertical: SPACE_SCALE.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE_SCALE.xs,
  },
  heading: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE_SCALE.md,
  },
  labels: { flexShrink: 1, gap: 1 },
  stats: { marginLeft: 'auto', alignItems: 'flex-end', gap: 1 },
});

export default FinishParts;

import React from 'react';
import { StyleSheet } from 'react-native';
import AppText from '@/components/common/AppText';
import Card from '@/components/common/Card';
import SectionHeading from '@/components/common/SectionHeading';
import MetricTile from '@/components/MetricTile';
import SwimSetList from '@/components/SwimSetList';
import { SPACE_SCALE } from '@/constants/theme';
import { useDisplayFormat } from '@/context/SettingsContext';
import type { SwimSummary } from '@/presentation/detail/swimSets';
import { createTimeStat } from '@/presentation/detail/workoutStats';
import { joinMeasurement } from '@/presentation/format/metricFormat';
import { formatCount, joinWithDots } from '@/presentation/format/textFormat';

interface SwimSetSectionProps {
  /** Must have sets. */
  swim: SwimSummary;
}

/** The sets and rests of a pool swim, below its pace with the rests and without them. */
const SwimSetSection: React.FC<SwimSetSectionProps> = ({ swim }) => {
  const format = useDisplayFormat();
  const { poolLength, lengthCount, pace, paceWithoutRests, restSec, sets } = swim;
  return (
    <>
      <SectionHeading
        title="Sets"
        trailing={
          <AppText variant="secondary" color="secondary">
            {joinWithDots([
              lengthCount > 0 && formatCount(lengthCount, 'length', format),
              poolLength && `${joinMeasurement(poolLength)} pool`,
            ])}
          </AppText>
        }
      />
      <Card style={styles.tiles}>
        {paceWithoutRests && (
          <MetricTile kind="pace" label="Without rests" measurement={paceWithoutRests} />
        )}
        {pace && <MetricTile kind="pace" label="With rests" measurement={pace} />}
        <MetricTile {...createTimeStat('Rest', restSec * 1000)} />
      </Card>
      <SwimSetList sets={sets} />
    </>
  );
};

const styles = StyleSheet.create({
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACE_SCALE.md,
  },
});

export default SwimSetSection;

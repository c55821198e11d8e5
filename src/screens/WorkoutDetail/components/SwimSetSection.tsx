import { millisecondsInSecond } from 'date-fns/constants';
import React from 'react';
import { StyleSheet } from 'react-native';
import Card from '@/components/common/Card';
import SwimSetList from '@/components/SwimSetList';
import { SPACE_SCALE } from '@/constants/theme';
import type { SwimSummary } from '@/presentation/detail/swimSets';
import { createTimeStat } from '@/presentation/detail/workoutStats';
import { joinMeasurement } from '@/presentation/format/metricFormat';
import { formatDecimal } from '@/utils/numberFormat';
import LabelledValue from './LabelledValue';

interface SwimSetSectionProps {
  /** Must have sets. */
  swim: SwimSummary;
}

/** The sets and rests of a pool swim, below its pace with the rests and without them. */
const SwimSetSection: React.FC<SwimSetSectionProps> = ({ swim }) => {
  const { format, poolLength, lengthCount, pace, paceWithoutRests, restSec, sets } = swim;
  const lengths = poolLength && {
    value: formatDecimal(lengthCount, 0, format),
    unit: `× ${joinMeasurement(poolLength)}`,
  };
  return (
    <>
      <Card style={styles.tiles}>
        {paceWithoutRests && (
          <LabelledValue label="Without rests" measurement={paceWithoutRests} style={styles.tile} />
        )}
        {pace && <LabelledValue label="With rests" measurement={pace} style={styles.tile} />}
        <LabelledValue
          {...createTimeStat('Rest', restSec * millisecondsInSecond)}
          style={styles.tile}
        />
        {lengths && lengthCount > 0 && (
          <LabelledValue label="Lengths" measurement={lengths} style={styles.tile} />
        )}
      </Card>
      <SwimSetList sets={sets} />
    </>
  );
};

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE_SCALE.md },
  tile: { minWidth: '50%', paddingRight: SPACE_SCALE.md },
});

export default React.memo(SwimSetSection);

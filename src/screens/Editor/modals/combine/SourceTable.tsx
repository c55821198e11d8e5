import Flag from 'lucide-react-native/icons/flag';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import RowGroup from '@/components/common/RowGroup';
import MetricIcon from '@/components/MetricIcon';
import { MAX_DENSE_FONT_SCALE } from '@/constants/fontScale';
import { SPACE_SCALE } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import type { CombineRow } from '@/presentation/repair/combineRows';
import {
  COMBINE_SIDES,
  type CombineSide,
  type CombineSources,
} from '@/workout/edits/combine/combineSources';
import type { MergedPart } from '@/workout/edits/mergeParts';
import SourceOption from './SourceOption';

interface SourceTableProps {
  names: Record<CombineSide, string>;
  rows: readonly CombineRow[];
  /** Holds each part that both sides have. */
  sources: CombineSources;
  onSelect: (part: MergedPart, side: CombineSide) => void;
}

/** A row for each part, in which the athlete chooses the recording that it comes from. */
const SourceTable: React.FC<SourceTableProps> = ({ names, rows, sources, onSelect }) => {
  const { colors } = useTheme();
  const isNarrow = useIsNarrow();
  const isStacked = useIsLargeText() || isNarrow;
  const rowStyle = [styles.row, !isStacked && styles.inlineRow];
  const columnsStyle = [styles.columns, !isStacked && styles.inlineColumns];

  const renderIcon = (part: MergedPart): React.ReactNode =>
    part === 'laps' ? (
      <Flag size={18} color={colors.time} />
    ) : (
      <MetricIcon kind={part === 'route' ? 'distance' : part} size={18} />
    );

  return (
    <RowGroup>
      <View aria-hidden style={rowStyle}>
        <View style={columnsStyle}>
          {COMBINE_SIDES.map((side) => (
            <AppText
              key={side}
              variant="caption"
              color="secondary"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
              style={styles.name}
            >
              {names[side]}
            </AppText>
          ))}
        </View>
      </View>
      {rows.map(({ part, label, texts }) => (
        <View key={part} role="radiogroup" aria-label={label} style={rowStyle}>
          <View aria-hidden style={[styles.heading, !isStacked && styles.filling]}>
            {renderIcon(part)}
            <AppText style={styles.filling}>{label}</AppText>
          </View>
          <View style={columnsStyle}>
            {COMBINE_SIDES.map((side) => (
              <SourceOption
                key={side}
                label={`${label} from ${names[side]}`}
                text={texts[side]}
                isSelected={(sources[part] ?? side) === side}
                onSelect={() => onSelect(part, side)}
              />
            ))}
          </View>
        </View>
      ))}
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: 6, gap: SPACE_SCALE.xs },
  inlineRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE_SCALE.sm },
  filling: { flex: 1 },
  columns: { flexDirection: 'row', alignItems: 'center', gap: SPACE_SCALE.sm },
  inlineColumns: { width: '62%' },
  name: { flex: 1, marginVertical: SPACE_SCALE.xs, textAlign: 'center' },
});

export default SourceTable;

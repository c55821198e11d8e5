import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import React from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import ChoiceChip from '@/components/common/ChoiceChip';
import IconButton from '@/components/common/IconButton';
import SearchField from '@/components/common/SearchField';
import { CORNER_RADII, SPACE_SCALE } from '@/constants/theme';
import type { FilterChip } from '@/search/filterChips';

interface SearchControlsProps {
  searchText: string;
  filterChips: readonly FilterChip[];
  onChangeText: (text: string) => void;
  onOpenFilter: () => void;
  onRemoveChip: (chip: FilterChip) => void;
}

const SearchControls: React.FC<SearchControlsProps> = ({
  searchText,
  filterChips,
  onChangeText,
  onOpenFilter,
  onRemoveChip,
}) => (
  <View style={styles.controls}>
    <View style={styles.searchRow}>
      <SearchField
        label="Search workouts"
        placeholder="Activity, date, distance, app"
        text={searchText}
        onChangeText={onChangeText}
        style={styles.searchField}
      />
      <IconButton
        icon={SlidersHorizontal}
        label="Filter"
        variant={filterChips.length > 0 ? 'primary' : 'outlined'}
        onPress={onOpenFilter}
        style={styles.filterButton}
      />
    </View>
    {filterChips.length > 0 && (
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {filterChips.map((chip, index) => (
          <ChoiceChip
            key={index}
            label={chip.label}
            accessibilityLabel={`Remove filter: ${chip.label}`}
            trailingIcon={X}
            onPress={() => onRemoveChip(chip)}
          />
        ))}
      </ScrollView>
    )}
  </View>
);

const styles = StyleSheet.create({
  controls: { gap: SPACE_SCALE.xs, paddingBottom: SPACE_SCALE.xs },
  searchRow: { flexDirection: 'row', gap: SPACE_SCALE.sm, paddingHorizontal: SPACE_SCALE.lg },
  searchField: { flex: 1 },
  filterButton: { borderRadius: CORNER_RADII.card },
  chips: {
    gap: SPACE_SCALE.sm,
    paddingHorizontal: SPACE_SCALE.lg,
    paddingVertical: SPACE_SCALE.xs,
  },
});

export default SearchControls;

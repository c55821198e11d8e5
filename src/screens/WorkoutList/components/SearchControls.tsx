import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import IconButton from '@/components/common/IconButton';
import SearchField from '@/components/common/SearchField';
import { CORNER_RADII, SPACE_SCALE } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

interface SearchControlsProps {
  searchText: string;
  isFiltered: boolean;
  onChangeText: (text: string) => void;
  onOpenFilter: () => void;
}

const SearchControls: React.FC<SearchControlsProps> = ({
  searchText,
  isFiltered,
  onChangeText,
  onOpenFilter,
}) => {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      <SearchField
        label="Search workouts"
        placeholder={isLargeText ? 'Search' : 'Activity, date, distance, app'}
        text={searchText}
        onChangeText={onChangeText}
        style={styles.searchField}
      />
      <IconButton
        icon={SlidersHorizontal}
        label="Filter"
        variant={isFiltered ? 'primary' : 'outlined'}
        onPress={onOpenFilter}
        style={styles.filterButton}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACE_SCALE.sm,
    paddingHorizontal: SPACE_SCALE.lg,
    paddingBottom: SPACE_SCALE.xs,
  },
  searchField: { flex: 1 },
  filterButton: { borderRadius: CORNER_RADII.card },
});

export default SearchControls;

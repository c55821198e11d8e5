import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import SearchField from '@/components/common/SearchField';
import Touchable from '@/components/common/Touchable';
import { SPACE_SCALE } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrow } from '@/hooks/useIsNarrow';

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
  const { colors } = useTheme();
  const isNarrow = useIsNarrow();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      <SearchField
        label="Search workouts"
        placeholder={isLargeText ? 'Search' : `Name, activity, date${isNarrow ? '' : ', distance'}`}
        text={searchText}
        onChangeText={onChangeText}
        trailing={
          <Touchable
            aria-label="Filter"
            onPress={onOpenFilter}
            style={[styles.filterButton, isFiltered && { backgroundColor: colors.primary }]}
          >
            <SlidersHorizontal size={20} color={isFiltered ? colors.onPrimary : colors.text} />
          </Touchable>
        }
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: SPACE_SCALE.lg,
    paddingBottom: SPACE_SCALE.xs,
  },
  filterButton: { width: 48, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
});

export default React.memo(SearchControls);

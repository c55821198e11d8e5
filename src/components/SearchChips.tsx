import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import Route from 'lucide-react-native/icons/route';
import TextSearch from 'lucide-react-native/icons/text-search';
import Timer from 'lucide-react-native/icons/timer';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER_RADII, SPACE_SCALE } from '@/constants/theme';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useTheme } from '@/context/ThemeContext';
import type { SearchTerm } from '@/history/search/searchTerm';
import { listSearchChips, type SearchChip } from '@/presentation/history/searchChips';
import AppText from './common/AppText';

const ICONS_BY_KIND: Record<SearchChip['kind'], LucideIcon> = {
  activity: Activity,
  date: Calendar,
  weekday: Calendar,
  minuteOfDay: Clock,
  dayPeriod: Clock,
  distanceM: Route,
  race: Route,
  durationSec: Timer,
  text: TextSearch,
};

interface SearchChipsProps {
  terms: readonly SearchTerm[];
}

/** Shows how a search text was understood, so that a misreading is visible. */
const SearchChips: React.FC<SearchChipsProps> = ({ terms }) => {
  const { colors } = useTheme();
  const chips = listSearchChips(terms, useDisplayFormat());
  if (chips.length === 0) return null;

  return (
    <View
      accessible
      role="group"
      aria-label={`Searching for: ${chips.map(({ label }) => label).join('; ')}`}
      style={styles.row}
    >
      {chips.map(({ kind, label }, index) => {
        const Icon = ICONS_BY_KIND[kind];
        return (
          <View key={index} style={[styles.chip, { backgroundColor: colors.primaryTint }]}>
            <Icon size={14} color={colors.accent} style={styles.icon} />
            <AppText variant="action" color="accent" style={styles.label}>
              {label}
            </AppText>
          </View>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE_SCALE.sm },
  chip: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACE_SCALE.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: CORNER_RADII.input,
  },
  icon: { flexShrink: 0 },
  label: { flexShrink: 1 },
});

export default SearchChips;

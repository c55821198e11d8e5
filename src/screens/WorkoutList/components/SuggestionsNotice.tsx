import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import React from 'react';
import { StyleSheet } from 'react-native';
import AppText from '@/components/common/AppText';
import Card from '@/components/common/Card';
import Touchable from '@/components/common/Touchable';
import { SPACE_SCALE } from '@/constants/theme';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useSuggestions } from '@/context/SuggestionsContext';
import { useTheme } from '@/context/ThemeContext';
import type { StackNavigation } from '@/navigation/routeParams';
import { formatCount } from '@/presentation/format/textFormat';

const SuggestionsNotice: React.FC = () => {
  const navigation = useNavigation<StackNavigation>();
  const { colors } = useTheme();
  const format = useDisplayFormat();
  const workoutCount = useSuggestions().badgesById.size;
  if (workoutCount === 0) return null;

  const label = `${formatCount(workoutCount, 'workout', format)} may need a fix`;
  const colorStyle = { backgroundColor: colors.noticeFill, borderColor: colors.noticeBorder };
  return (
    <Touchable aria-label={label} onPress={() => navigation.navigate('Suggestions')}>
      <Card style={[styles.card, colorStyle]}>
        <WandSparkles size={18} color={colors.noticeText} />
        <AppText variant="action" color="noticeText" style={styles.label}>
          {label}
        </AppText>
        <ChevronRight size={18} color={colors.noticeText} />
      </Card>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: SPACE_SCALE.md },
  label: { flex: 1 },
});

export default SuggestionsNotice;

import type { LucideIcon } from 'lucide-react-native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type React from 'react';
import { StyleSheet, View } from 'react-native';
import type { ReviewGroup } from '@/batchJob/import/reviewCandidates';
import AppText from '@/components/common/AppText';
import CheckMark from '@/components/common/CheckMark';
import Touchable from '@/components/common/Touchable';
import { MIN_TOUCH_SIZE, SPACE_SCALE, type ColorToken } from '@/constants/theme';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useTheme } from '@/context/ThemeContext';
import { formatDecimal } from '@/utils/numberFormat';
import type { GroupProps } from '../groupProps';

/** A group without an icon has a checkbox for all of its workouts. */
const ICONS: Partial<Record<ReviewGroup, { Icon: LucideIcon; color: ColorToken }>> = {
  needsInput: { Icon: PencilLine, color: 'accent' },
  longer: { Icon: MoveHorizontal, color: 'time' },
  present: { Icon: CheckCheck, color: 'secondary' },
  unreadable: { Icon: TriangleAlert, color: 'time' },
};

interface GroupRowProps extends GroupProps {
  onOpen: () => void;
}

const GroupRow: React.FC<GroupRowProps> = ({
  group,
  entries,
  selectedCount,
  texts,
  onSelect,
  onOpen,
}) => {
  const { colors } = useTheme();
  const format = useDisplayFormat();
  const icon = ICONS[group];
  const isAllSelected = !icon && selectedCount === entries.length;
  const isMixed = selectedCount > 0 && !isAllSelected;
  const summary = isMixed ? `${formatDecimal(selectedCount, 0, format)} selected` : texts.summary;

  return (
    <View style={styles.row}>
      {!icon && (
        <Touchable
          role="checkbox"
          aria-label={texts.title}
          aria-checked={isMixed ? 'mixed' : isAllSelected}
          onPress={() => onSelect(entries, selectedCount === 0)}
          style={styles.leading}
        >
          <CheckMark isChecked={selectedCount > 0} />
        </Touchable>
      )}
      <Touchable aria-label={`${texts.label}, ${summary}`} onPress={onOpen} style={styles.link}>
        {icon && (
          <View style={styles.leading}>
            <icon.Icon size={24} color={colors[icon.color]} />
          </View>
        )}
        <View style={styles.texts}>
          <AppText variant="rowTitle">{texts.label}</AppText>
          <AppText variant="small" color="secondary">
            {summary}
          </AppText>
        </View>
        <ChevronRight size={18} color={colors.secondary} />
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: 62, flexDirection: 'row', marginLeft: -10 },
  leading: { width: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, gap: 2, paddingVertical: 10, paddingHorizontal: SPACE_SCALE.xs },
});

export default GroupRow;

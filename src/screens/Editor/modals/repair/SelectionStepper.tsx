import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import IconButton from '@/components/common/IconButton';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface SelectionStepperProps {
  noun: 'lap' | 'length';
  title: string;
  selectedIndex: number;
  itemCount: number;
  /** The stats of the selected item. */
  details: string;
  onSelect: (index: number) => void;
}

/** Names the selected lap or length, between buttons that select its neighbors. */
const SelectionStepper: React.FC<SelectionStepperProps> = ({
  noun,
  title,
  selectedIndex,
  itemCount,
  details,
  onSelect,
}) => {
  useAnnouncement(`${title}, ${details}`);
  return (
    <View style={styles.row}>
      <IconButton
        icon={ChevronLeft}
        label={`Previous ${noun}`}
        variant="outlined"
        isDisabled={selectedIndex === 0}
        onPress={() => onSelect(selectedIndex - 1)}
      />
      <View accessible aria-label={`${title}, ${details}`} style={styles.texts}>
        <AppText variant="rowTitle" isTabular style={styles.text}>
          {title}
        </AppText>
        <AppText variant="small" color="secondary" isTabular style={styles.text}>
          {details}
        </AppText>
      </View>
      <IconButton
        icon={ChevronRight}
        label={`Next ${noun}`}
        variant="outlined"
        isDisabled={selectedIndex === itemCount - 1}
        onPress={() => onSelect(selectedIndex + 1)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, gap: 1 },
  text: { textAlign: 'center' },
});

export default SelectionStepper;

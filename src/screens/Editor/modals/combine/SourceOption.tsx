import React from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import Touchable from '@/components/common/Touchable';
import { useValueBoxStyle } from '@/components/common/useValueBoxStyle';
import { MAX_DENSE_FONT_SCALE } from '@/constants/fontScale';
import { SPACE_SCALE } from '@/constants/theme';

interface SourceOptionProps {
  label: string;
  /** Null for a part that this recording lacks. */
  text: string | null;
  isSelected: boolean;
  onSelect: () => void;
}

const SourceOption: React.FC<SourceOptionProps> = ({ label, text, isSelected, onSelect }) => {
  const boxStyle = useValueBoxStyle({ isChanged: isSelected });
  return (
    <View style={styles.cell}>
      {text === null ? (
        <AppText aria-hidden color="secondary" style={styles.text}>
          –
        </AppText>
      ) : (
        <Touchable
          role="radio"
          aria-label={`${label}, ${text}`}
          aria-checked={isSelected}
          onPress={() => onSelect()}
          style={[boxStyle, styles.box, isSelected && styles.selectedBox]}
        >
          <AppText
            variant="action"
            color={isSelected ? 'accent' : 'secondary'}
            maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
            style={styles.text}
          >
            {text}
          </AppText>
        </Touchable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  cell: { flex: 1 },
  box: { paddingHorizontal: SPACE_SCALE.xs, justifyContent: 'center' },
  selectedBox: { borderWidth: 2 },
  text: { flexShrink: 1, textAlign: 'center' },
});

export default SourceOption;

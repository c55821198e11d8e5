import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import React from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE, SPACE_SCALE } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import BareInput from './BareInput';
import Card from './Card';
import Touchable from './Touchable';

interface SearchFieldProps {
  label: string;
  placeholder?: string;
  text: string;
  onChangeText: (text: string) => void;
  /** An `IconButton` inside the field, at its end. */
  trailing?: React.ReactNode;
  style?: StyleProp<ViewStyle>;
}

const SearchField: React.FC<SearchFieldProps> = ({
  label,
  placeholder = label,
  text,
  onChangeText,
  trailing,
  style,
}) => {
  const { colors } = useTheme();
  return (
    <Card isPadded={false} style={[styles.field, style]}>
      <Search size={18} color={colors.secondary} />
      <BareInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        returnKeyType="search"
        value={text}
        onChangeText={onChangeText}
        style={styles.input}
      />
      {text !== '' && (
        <Touchable aria-label="Clear search" onPress={() => onChangeText('')} style={styles.clear}>
          <CircleX size={18} color={colors.secondary} />
        </Touchable>
      )}
      {trailing}
    </Card>
  );
};

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE_SCALE.md,
  },
  input: { marginLeft: SPACE_SCALE.sm, fontSize: 15 },
  clear: {
    width: MIN_TOUCH_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default SearchField;

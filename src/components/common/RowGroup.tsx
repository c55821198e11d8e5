import React from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE_SCALE } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import Card from './Card';

/** A card with a divider between its direct children. */
const RowGroup: React.FC<React.PropsWithChildren> = ({ children }) => {
  const { colors } = useTheme();
  const rows = React.Children.toArray(children).filter(React.isValidElement);
  return (
    <Card isPadded={false} style={styles.group}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && [styles.divided, { borderColor: colors.track }]}>
          {row}
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  group: { paddingHorizontal: SPACE_SCALE.lg },
  divided: { borderTopWidth: 1 },
});

export default RowGroup;

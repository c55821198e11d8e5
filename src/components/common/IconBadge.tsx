import React from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER_RADII, type ColorToken } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

/** Appended to a six-digit hex color: 13% opacity. */
const TINT_ALPHA = '22';

interface IconBadgeProps {
  color: ColorToken;
  size: number;
  children: React.ReactNode;
}

/** A tinted circle behind a decorative icon. */
const IconBadge: React.FC<IconBadgeProps> = ({ color, size, children }) => {
  const backgroundColor = useTheme().colors[color] + TINT_ALPHA;
  return (
    <View aria-hidden style={[styles.badge, { width: size, height: size, backgroundColor }]}>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  badge: { borderRadius: CORNER_RADII.pill, alignItems: 'center', justifyContent: 'center' },
});

export default IconBadge;

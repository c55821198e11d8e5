import React from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { SPACE_SCALE } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

/** Keeps the status bar legible on a screen whose map extends below it. */
const StatusBarScrim: React.FC = () => {
  const color = useTheme().colors.page;
  const height = useSafeAreaInsets().top + SPACE_SCALE.lg;
  return (
    <View style={styles.scrim}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id="statusBarScrim" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.5" stopColor={color} stopOpacity={0.85} />
            <Stop offset="1" stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill="url(#statusBarScrim)" />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  scrim: { position: 'absolute', zIndex: 1, top: 0, left: 0, right: 0, pointerEvents: 'none' },
});

export default StatusBarScrim;

import React from 'react';
import { View, type DimensionValue } from 'react-native';
import { CORNER_RADII } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

/** A block in the shape of content that is loading. */
const Skeleton: React.FC<SkeletonProps> = ({
  height,
  width = '100%',
  radius = CORNER_RADII.input,
}) => {
  const { colors } = useTheme();
  return <View style={{ height, width, borderRadius: radius, backgroundColor: colors.border }} />;
};

export default Skeleton;

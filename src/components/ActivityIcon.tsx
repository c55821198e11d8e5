import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import React from 'react';
import { ACTIVITY_DEFINITIONS, ACTIVITY_GROUPS } from '@/constants/activities';
import { useTheme } from '@/context/ThemeContext';
import type { ActivityType } from '@/types/activity';
import IconBadge from './common/IconBadge';

const GLYPH_SIZE_RATIO = 0.56;

interface ActivityIconProps {
  activityType: ActivityType;
  size?: number;
  isMuted?: boolean;
}

const ActivityIcon: React.FC<ActivityIconProps> = ({
  activityType,
  size = 44,
  isMuted = false,
}) => {
  const { colors } = useTheme();
  const { icon, group } = ACTIVITY_DEFINITIONS[activityType];
  const color = isMuted ? 'secondary' : ACTIVITY_GROUPS[group].color;
  return (
    <IconBadge color={color} size={size}>
      <MaterialDesignIcons
        name={icon}
        size={Math.round(size * GLYPH_SIZE_RATIO)}
        color={colors[color]}
      />
    </IconBadge>
  );
};

export default ActivityIcon;

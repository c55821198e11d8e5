import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import React from 'react';
import { useTheme } from '@/context/ThemeContext';
import { ACTIVITY_APPEARANCE, ACTIVITY_GROUPS } from '@/presentation/activityAppearance';
import { ACTIVITY_DEFINITIONS } from '@/workout/model/activities';
import type { ActivityType } from '@/workout/model/activity';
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
  const { icon } = ACTIVITY_APPEARANCE[activityType];
  const { group } = ACTIVITY_DEFINITIONS[activityType];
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

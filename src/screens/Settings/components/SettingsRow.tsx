import type { LucideIcon } from 'lucide-react-native';
import React from 'react';
import IconBadge from '@/components/common/IconBadge';
import ListRow from '@/components/common/ListRow';
import type { ColorToken } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { useIsLargeText } from '@/hooks/useIsLargeText';

interface SettingsRowProps {
  icon: LucideIcon;
  color?: ColorToken;
  label: string;
  description?: string;
  isExpanded?: boolean;
  onPress?: () => void;
}

const SettingsRow: React.FC<SettingsRowProps> = ({ icon: Icon, color = 'accent', ...rowProps }) => {
  const { colors } = useTheme();
  const badge = !useIsLargeText() && (
    <IconBadge color={color} size={34}>
      <Icon size={18} color={colors[color]} />
    </IconBadge>
  );
  return <ListRow leading={badge} {...rowProps} />;
};

export default SettingsRow;

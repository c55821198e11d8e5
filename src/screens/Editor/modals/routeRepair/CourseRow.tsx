import type { LucideIcon } from 'lucide-react-native';
import Route from 'lucide-react-native/icons/route';
import React from 'react';
import Button from '@/components/common/Button';
import ListRow from '@/components/common/ListRow';
import { useTheme } from '@/context/ThemeContext';
import { useIsLargeText } from '@/hooks/useIsLargeText';

interface CourseRowProps {
  name: string;
  description?: string;
  icon?: LucideIcon;
  onChange: () => void;
}

/** The chosen source of a line. */
const CourseRow: React.FC<CourseRowProps> = ({
  name,
  description,
  icon: Icon = Route,
  onChange,
}) => {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const button = <Button label="Change" variant="link" onPress={onChange} />;
  return (
    <>
      <ListRow
        label={name}
        description={description}
        leading={!isLargeText && <Icon size={22} color={colors.accent} />}
        trailing={!isLargeText && button}
      />
      {isLargeText && button}
    </>
  );
};

export default CourseRow;

import EyeOff from 'lucide-react-native/icons/eye-off';
import React from 'react';
import { useTheme } from '@/context/ThemeContext';
import RowGroup from './common/RowGroup';
import SwitchRow from './common/SwitchRow';

interface HideEndsSwitchProps {
  isOn: boolean;
  description?: string;
  onChange: (isOn: boolean) => void;
}

/** The privacy option of the share card and the PDF summary. */
const HideEndsSwitch: React.FC<HideEndsSwitchProps> = ({
  isOn,
  description = 'Keeps your front door off the map',
  onChange,
}) => {
  const { colors } = useTheme();
  return (
    <RowGroup>
      <SwitchRow
        label="Hide start and end"
        description={description}
        leading={<EyeOff size={20} color={colors.secondary} />}
        isOn={isOn}
        onChange={onChange}
      />
    </RowGroup>
  );
};

export default HideEndsSwitch;

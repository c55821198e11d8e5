import Flag from 'lucide-react-native/icons/flag';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Shapes from 'lucide-react-native/icons/shapes';
import React from 'react';
import RowGroup from '@/components/common/RowGroup';
import SwitchRow from '@/components/common/SwitchRow';
import MetricIcon from '@/components/MetricIcon';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useTheme } from '@/context/ThemeContext';
import type { ImportOptions } from '@/editor/trackImport/importOptions';
import type { ImportKey } from '@/editor/trackImport/trackContent';
import { describeOption } from '@/presentation/editor/describeTrack';
import type { WorkoutContent } from '@/workout/model/workout';

const NON_METRIC_ICONS = { route: MapPinned, activityType: Shapes, laps: Flag };

interface OptionListProps {
  keys: readonly ImportKey[];
  options: ImportOptions;
  content: WorkoutContent;
  acceptedKeys: readonly ImportKey[];
  onChange: (key: ImportKey, isAccepted: boolean) => void;
}

const OptionList: React.FC<OptionListProps> = ({
  keys,
  options,
  content,
  acceptedKeys,
  onChange,
}) => {
  const { colors } = useTheme();
  const format = useDisplayFormat();
  if (keys.length === 0) return null;

  const renderIcon = (key: ImportKey): React.ReactNode => {
    if (key === 'route' || key === 'activityType' || key === 'laps') {
      const Icon = NON_METRIC_ICONS[key];
      return <Icon size={20} color={colors.accent} />;
    }
    return <MetricIcon kind={key === 'times' ? 'time' : key} />;
  };

  return (
    <RowGroup>
      {keys.map((key) => (
        <SwitchRow
          key={key}
          {...describeOption(key, options, content, format)}
          leading={renderIcon(key)}
          isOn={acceptedKeys.includes(key)}
          onChange={(isOn) => onChange(key, isOn)}
        />
      ))}
    </RowGroup>
  );
};

export default OptionList;

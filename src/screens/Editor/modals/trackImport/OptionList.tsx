import Flag from 'lucide-react-native/icons/flag';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Shapes from 'lucide-react-native/icons/shapes';
import React from 'react';
import RowGroup from '@/components/common/RowGroup';
import SwitchRow from '@/components/common/SwitchRow';
import MetricIcon from '@/components/MetricIcon';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useTheme } from '@/context/ThemeContext';
import type { OfferKey, TrackOffers } from '@/editor/trackImport/importOptions';
import { describeOffer } from '@/presentation/editor/describeTrack';
import type { WorkoutContent } from '@/workout/model/workout';

const NON_METRIC_ICONS = { route: MapPinned, activityType: Shapes, laps: Flag };

interface OptionListProps {
  offers: TrackOffers;
  content: WorkoutContent;
  acceptedKeys: readonly OfferKey[];
  onChange: (key: OfferKey, isAccepted: boolean) => void;
}

const OptionList: React.FC<OptionListProps> = ({ offers, content, acceptedKeys, onChange }) => {
  const { colors } = useTheme();
  const format = useDisplayFormat();
  if (offers.offerKeys.length === 0) return null;

  const renderIcon = (key: OfferKey): React.ReactNode => {
    if (key === 'route' || key === 'activityType' || key === 'laps') {
      const Icon = NON_METRIC_ICONS[key];
      return <Icon size={20} color={colors.accent} />;
    }
    return <MetricIcon kind={key === 'times' ? 'time' : key} />;
  };

  return (
    <RowGroup>
      {offers.offerKeys.map((key) => (
        <SwitchRow
          key={key}
          {...describeOffer(key, offers, content, format)}
          leading={renderIcon(key)}
          isOn={acceptedKeys.includes(key)}
          onChange={(isOn) => onChange(key, isOn)}
        />
      ))}
    </RowGroup>
  );
};

export default OptionList;

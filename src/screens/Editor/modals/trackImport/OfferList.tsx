import Flag from 'lucide-react-native/icons/flag';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Shapes from 'lucide-react-native/icons/shapes';
import React from 'react';
import RowGroup from '@/components/common/RowGroup';
import SwitchRow from '@/components/common/SwitchRow';
import MetricIcon from '@/components/MetricIcon';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useTheme } from '@/context/ThemeContext';
import { describeOffer } from '@/editing/trackImport/describeTrack';
import type { OfferKey, TrackOffers } from '@/editing/trackImport/trackOffers';
import type { WorkoutContent } from '@/types/workout';

const NON_METRIC_ICONS = { route: MapPinned, activityType: Shapes, laps: Flag };

interface OfferListProps {
  offers: TrackOffers;
  content: WorkoutContent;
  acceptedKeys: readonly OfferKey[];
  onChange: (key: OfferKey, isAccepted: boolean) => void;
}

const OfferList: React.FC<OfferListProps> = ({ offers, content, acceptedKeys, onChange }) => {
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

export default OfferList;

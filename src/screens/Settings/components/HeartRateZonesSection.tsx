import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import React, { useState } from 'react';
import RowGroup from '@/components/common/RowGroup';
import SectionHeading from '@/components/common/SectionHeading';
import MaxHeartRateSheet from '@/components/MaxHeartRateSheet';
import { useSettings } from '@/context/SettingsContext';
import SettingsRow from './SettingsRow';

const HeartRateZonesSection: React.FC = () => {
  const { maxHeartRateBpm } = useSettings().settings;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SectionHeading title="Heart rate zones" />
      <RowGroup>
        <SettingsRow
          icon={HeartPulse}
          color="heartRate"
          label="Maximum heart rate"
          description={maxHeartRateBpm ? `${maxHeartRateBpm} bpm` : 'Not set'}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      {isSheetOpen && <MaxHeartRateSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
};

export default HeartRateZonesSection;

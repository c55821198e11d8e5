import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import MapIcon from 'lucide-react-native/icons/map';
import Smartphone from 'lucide-react-native/icons/smartphone';
import React from 'react';
import RowGroup from '@/components/common/RowGroup';
import SectionHeading from '@/components/common/SectionHeading';
import { RESTORE_DAY_COUNT } from '@/saveJob/snapshotRetention';
import SettingsRow from './SettingsRow';

interface PrivacySectionProps {
  onOpenPolicy: () => void;
}

const PrivacySection: React.FC<PrivacySectionProps> = ({ onOpenPolicy }) => (
  <>
    <SectionHeading title="Privacy" />
    <RowGroup>
      <SettingsRow
        icon={Smartphone}
        label="Your data stays on this phone"
        description="There is no account, server or analytics. A workout leaves only when you export or share it."
      />
      <SettingsRow
        icon={MapIcon}
        label="Maps come from your phone"
        description="The system map loads its own tiles, so its provider can see which area you look at."
      />
      <SettingsRow
        icon={Clock}
        label="Safety copies expire"
        description={`Copies for Restore are left out of backups and erased ${RESTORE_DAY_COUNT} days after the original is gone.`}
      />
      <SettingsRow
        icon={FileText}
        label="Privacy policy"
        description="What is read, saved and kept"
        onPress={onOpenPolicy}
      />
    </RowGroup>
  </>
);

export default PrivacySection;

import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import React, { useState } from 'react';
import AppText from '@/components/common/AppText';
import ListRow from '@/components/common/ListRow';
import RowGroup from '@/components/common/RowGroup';
import Screen from '@/components/common/Screen';
import ScreenHeader from '@/components/common/ScreenHeader';
import ScrollBody from '@/components/common/ScrollBody';
import SectionHeading from '@/components/common/SectionHeading';
import SegmentedControl from '@/components/common/SegmentedControl';
import Deferred from '@/components/Deferred';
import SaveModeChoice from '@/components/SaveModeChoice';
import { useServices } from '@/context/ServicesContext';
import { useSettings } from '@/context/SettingsContext';
import type { ScreenProps } from '@/navigation/routeParams';
import { RESTORE_DAY_COUNT } from '@/saveJob/snapshotRetention';
import type { Settings, UnitSystem } from '@/types/settings';
import AccessSection from './components/AccessSection';
import HeartRateZonesSection from './components/HeartRateZonesSection';
import PrivacySection from './components/PrivacySection';
import SettingsRow from './components/SettingsRow';
import BackupSheet from './modals/BackupSheet';

const UNIT_OPTIONS = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
] as const;

const UNIT_HINTS: Record<UnitSystem, string> = {
  metric: 'Distance in kilometers, elevation and swims in meters.',
  imperial: 'Distance in miles, elevation in feet, swims in yards.',
};

const SettingsScreen: React.FC<ScreenProps<'Settings'>> = ({ navigation }) => {
  const { appVersion, haptics } = useServices();
  const { settings, saveSettings } = useSettings();
  const [isBackupOpen, setIsBackupOpen] = useState(false);

  const handleChange = (changes: Partial<Settings>): void => {
    haptics.playSelection();
    saveSettings(changes);
  };

  return (
    <Screen>
      <ScreenHeader title="Settings" onLeave={navigation.goBack} />
      <ScrollBody>
        <Deferred>
          <SectionHeading title="Units" />
          <SegmentedControl
            label="Units"
            options={UNIT_OPTIONS}
            selectedValue={settings.units}
            onSelect={(units) => handleChange({ units })}
          />
          <AppText variant="small" color="secondary">
            {UNIT_HINTS[settings.units]}
          </AppText>

          <SectionHeading title="Default save mode" />
          <SaveModeChoice
            selectedMode={settings.defaultSaveMode}
            onSelect={(defaultSaveMode) => handleChange({ defaultSaveMode })}
          />

          <HeartRateZonesSection />

          <SectionHeading title="Your history" />
          <RowGroup>
            <SettingsRow
              icon={HardDriveDownload}
              label="Back up workouts"
              description="All of them in one file, to keep or move"
              onPress={() => setIsBackupOpen(true)}
            />
            <SettingsRow
              icon={ArchiveRestore}
              label="Restore workouts"
              description={`Replaced or deleted in the last ${RESTORE_DAY_COUNT} days`}
              onPress={() => navigation.navigate('Restore')}
            />
          </RowGroup>

          <AccessSection />
          <PrivacySection onOpenPolicy={() => navigation.navigate('Privacy')} />

          <SectionHeading title="About" />
          <RowGroup>
            <ListRow label="Lapwright" value={`Version ${appVersion}`} />
          </RowGroup>
        </Deferred>
      </ScrollBody>
      {isBackupOpen && <BackupSheet onClose={() => setIsBackupOpen(false)} />}
    </Screen>
  );
};

export default SettingsScreen;

import { useNavigation } from '@react-navigation/native';
import ImageIcon from 'lucide-react-native/icons/image';
import Share from 'lucide-react-native/icons/share';
import React, { useState } from 'react';
import TileButton from '@/components/common/TileButton';
import type { StackNavigation } from '@/navigation/routeParams';
import type { WorkoutRecord } from '@/workout/model/workout';
import { useRouteConsent } from '../hooks/useRouteConsent';
import ExportSheet from '../modals/ExportSheet';

interface ExportActionsProps {
  record: WorkoutRecord;
  onReload: () => void;
}

/** The Export and Card buttons of the footer. Export first asks for a route that needs consent. */
const ExportActions: React.FC<ExportActionsProps> = ({ record, onReload }) => {
  const navigation = useNavigation<StackNavigation>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [outdatedRecord, setOutdatedRecord] = useState<WorkoutRecord | null>(null);
  const { isRequesting, requestConsent } = useRouteConsent(record.summary.id);

  const handleExport = async (): Promise<void> => {
    if (isRequesting) return;
    if (record.unreadableParts.route === 'consentRequired' && (await requestConsent())) {
      setOutdatedRecord(record);
      onReload();
    }
    setIsSheetOpen(true);
  };

  return (
    <>
      <TileButton icon={Share} label="Export" onPress={handleExport} />
      <TileButton
        icon={ImageIcon}
        label="Card"
        accessibilityLabel="Share card"
        onPress={() => navigation.navigate('ShareCard', { workoutId: record.summary.id })}
      />
      {isSheetOpen && record !== outdatedRecord && (
        <ExportSheet record={record} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
};

export default ExportActions;

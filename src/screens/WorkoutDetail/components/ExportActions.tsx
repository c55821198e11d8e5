import { useNavigation } from '@react-navigation/native';
import ImageIcon from 'lucide-react-native/icons/image';
import Share from 'lucide-react-native/icons/share';
import React, { useState } from 'react';
import TileButton from '@/components/common/TileButton';
import type { StackNavigation } from '@/navigation/routeParams';
import type { WorkoutRecord } from '@/workout/model/workout';
import ExportSheet from '../modals/ExportSheet';

interface ExportActionsProps {
  record: WorkoutRecord;
}

/** The Export and Card buttons of the footer. */
const ExportActions: React.FC<ExportActionsProps> = ({ record }) => {
  const navigation = useNavigation<StackNavigation>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <TileButton icon={Share} label="Export" onPress={() => setIsSheetOpen(true)} />
      <TileButton
        icon={ImageIcon}
        label="Card"
        accessibilityLabel="Share card"
        onPress={() => navigation.navigate('ShareCard', { workoutId: record.summary.id })}
      />
      {isSheetOpen && <ExportSheet record={record} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
};

export default ExportActions;

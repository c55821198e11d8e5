import { useNavigation } from '@react-navigation/native';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import React, { useState } from 'react';
import TileButton from '@/components/common/TileButton';
import RepairSheet from '@/components/RepairSheet/RepairSheet';
import type { StackNavigation } from '@/navigation/routeParams';
import type { WorkoutRecord } from '@/workout/model/workout';

interface RepairActionProps {
  record: WorkoutRecord;
}

/** The Repair button of the footer. Its sheet opens the editor with the chosen tool. */
const RepairAction: React.FC<RepairActionProps> = ({ record }) => {
  const navigation = useNavigation<StackNavigation>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <TileButton icon={WandSparkles} label="Repair" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <RepairSheet
          target={{ content: record.content, originals: [record], secondPart: null }}
          onSelect={(tool) => navigation.navigate('Editor', { workoutId: record.summary.id, tool })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};

export default RepairAction;

import { useNavigation } from '@react-navigation/native';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import React from 'react';
import Notice from '@/components/common/Notice';
import { useWorkoutHistory } from '@/context/WorkoutHistoryContext';
import { useStoreTexts } from '@/hooks/useStoreTexts';
import type { StackNavigation } from '@/navigation/routeParams';

interface FixNoticeProps {
  workoutId: string;
}

/** Says that this is a fixed copy whose original is still to be removed. */
const FixNotice: React.FC<FixNoticeProps> = ({ workoutId }) => {
  const navigation = useNavigation<StackNavigation>();
  const { storeName } = useStoreTexts();
  const originals = useWorkoutHistory().replacedOriginals.filter(
    ({ state, copies }) => state === 'listed' && copies.some(({ id }) => id === workoutId),
  );
  if (originals.length === 0) return null;

  const originalKey = originals[0].link.original.key;
  const subject = originals.length > 1 ? 'Its originals are' : 'Its original is';
  return (
    <Notice
      tone="info"
      icon={CopyCheck}
      message={`This is your fixed copy. ${subject} still in ${storeName}.`}
      action={{
        label: 'Show steps',
        onPress: () => navigation.navigate('Originals', { originalKey }),
      }}
    />
  );
};

export default FixNotice;

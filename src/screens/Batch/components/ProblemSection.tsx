import { useNavigation } from '@react-navigation/native';
import React from 'react';
import type { QueuedItem } from '@/batchJob/batchRun';
import AppText from '@/components/common/AppText';
import PagedRows from '@/components/common/PagedRows';
import SectionHeading from '@/components/common/SectionHeading';
import ErrorDetails from '@/components/ErrorDetails';
import WorkoutLabelRow from '@/components/WorkoutLabelRow';
import { useDisplayFormat } from '@/context/SettingsContext';
import type { StackNavigation } from '@/navigation/routeParams';
import type { ProblemGroup } from '@/presentation/batch/describeResult';
import { formatDecimal } from '@/utils/numberFormat';

interface ProblemSectionProps {
  group: ProblemGroup;
}

const ProblemSection: React.FC<ProblemSectionProps> = ({ group }) => {
  const { label, message, unexplainedError, items } = group;
  const navigation = useNavigation<StackNavigation>();
  const format = useDisplayFormat();

  const renderRow = ({ item, index }: QueuedItem): React.ReactNode => {
    const handlePress =
      'workoutKey' in item
        ? () => navigation.navigate('WorkoutDetail', { workoutId: item.workoutId })
        : undefined;
    return <WorkoutLabelRow key={index} workout={item.workout} onPress={handlePress} />;
  };

  return (
    <>
      <SectionHeading title={`${formatDecimal(items.length, 0, format)} ${label}`} />
      <AppText variant="secondary" color="body">
        {message}
      </AppText>
      <PagedRows items={items} renderRow={renderRow} />
      {unexplainedError && <ErrorDetails error={unexplainedError} />}
    </>
  );
};

export default ProblemSection;

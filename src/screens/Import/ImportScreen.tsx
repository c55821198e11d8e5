import type React from 'react';
import Screen from '@/components/common/Screen';
import ScreenHeader from '@/components/common/ScreenHeader';
import { useDisplayFormat } from '@/context/SettingsContext';
import type { ScreenProps } from '@/navigation/routeParams';
import { formatCount } from '@/presentation/format/textFormat';
import { describeEmptyScan, describeImportError } from '@/presentation/import/describeProblem';
import { describeScan } from '@/presentation/import/reviewTexts';
import FileChooser from './components/FileChooser';
import ImportFailure from './components/ImportFailure';
import ImportProgress from './components/ImportProgress';
import ReviewLoader from './components/ReviewLoader';
import { useImportScan } from './hooks/useImportScan';

const ImportScreen: React.FC<ScreenProps<'Import'>> = ({ navigation, route }) => {
  const format = useDisplayFormat();
  const { status, isPicking, pickFiles, cancelScan } = useImportScan(route.params);
  const pickerProps = { isPicking, onChoose: pickFiles };
  const hasWorkouts = status.step === 'scanned' && status.scan.candidates.length > 0;

  const renderStep = (): React.ReactNode => {
    switch (status.step) {
      case 'choosing':
        return <FileChooser {...pickerProps} />;
      case 'unpacking':
      case 'reading':
        return (
          <ImportProgress
            title={status.step === 'unpacking' ? 'Unpacking your files' : 'Reading your files'}
            detail={
              status.workoutCount > 0
                ? `${formatCount(status.workoutCount, 'workout', format)} so far`
                : ''
            }
            fraction={status.fraction}
            onCancel={cancelScan}
          />
        );
      case 'failed':
        return <ImportFailure {...describeImportError(status.error, format)} {...pickerProps} />;
      case 'scanned': {
        const { failures } = status.scan;
        return hasWorkouts ? (
          <ReviewLoader scan={status.scan} batchId={status.batchId} onCancel={cancelScan} />
        ) : (
          <ImportFailure {...describeEmptyScan(failures)} failures={failures} {...pickerProps} />
        );
      }
    }
  };

  return (
    <Screen>
      <ScreenHeader
        title={hasWorkouts ? 'Review import' : 'Import'}
        subtitle={hasWorkouts ? describeScan(status.scan, format) : undefined}
        leaveKind="close"
        onLeave={navigation.goBack}
      />
      {renderStep()}
    </Screen>
  );
};

export default ImportScreen;

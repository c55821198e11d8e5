import Copy from 'lucide-react-native/icons/copy';
import React from 'react';
import IconButton from './common/IconButton';
import ListRow from './common/ListRow';
import RowGroup from './common/RowGroup';
import { useServices } from '@/context/ServicesContext';
import { useShowToast } from '@/context/ToastContext';
import type { SaveError } from '@/saveJob/saveJob';

interface ErrorDetailsProps {
  error: SaveError;
}

/** The technical cause of a failure, to copy into a bug report. */
const ErrorDetails: React.FC<ErrorDetailsProps> = ({ error }) => {
  const { copyToClipboard, appVersion, healthStore } = useServices();
  const showToast = useShowToast();

  const handleCopy = (): void => {
    const text = `Lapwright ${appVersion}, ${healthStore.capabilities.platform}: ${error.errorDetails}`;
    copyToClipboard(text).then(
      () => showToast('Details copied'),
      () => showToast('The details couldn’t be copied.'),
    );
  };

  return (
    <RowGroup>
      <ListRow
        label="Details"
        description={error.errorDetails}
        trailing={<IconButton icon={Copy} label="Copy details" onPress={handleCopy} />}
      />
    </RowGroup>
  );
};

export default ErrorDetails;

import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import React from 'react';
import Button from '@/components/common/Button';
import Skeleton from '@/components/common/Skeleton';
import PageMessage from '@/components/PageMessage';
import { CORNER_RADII } from '@/constants/theme';
import { RESTORE_DAY_COUNT } from '@/saveJob/snapshotRetention';
import type { RestorePointList } from '../hooks/useRestorePoints';

const CARD_HEIGHT = 120;

interface EmptyRestoreListProps {
  status: RestorePointList['status'];
  onRetry: () => void;
}

const EmptyRestoreList: React.FC<EmptyRestoreListProps> = ({ status, onRetry }) => {
  if (status === 'loading') {
    return [0, 1].map((index) => (
      <Skeleton key={index} height={CARD_HEIGHT} radius={CORNER_RADII.card} />
    ));
  }
  if (status === 'failed') {
    return (
      <PageMessage
        icon={CircleAlert}
        color="error"
        title="The list didn’t load"
        message="Lapwright couldn’t read its storage on this phone."
      >
        <Button label="Retry" variant="tinted" onPress={onRetry} />
      </PageMessage>
    );
  }
  return (
    <PageMessage
      icon={ArchiveRestore}
      title="Nothing to restore"
      message={`When you replace or delete a workout, its original waits here for ${RESTORE_DAY_COUNT} days.`}
    />
  );
};

export default EmptyRestoreList;

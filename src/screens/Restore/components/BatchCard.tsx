import Layers from 'lucide-react-native/icons/layers';
import React from 'react';
import IconBadge from '@/components/common/IconBadge';
import ListRow from '@/components/common/ListRow';
import { ROW_ICON_SIZE } from '@/components/RowTexts';
import { useServices } from '@/context/ServicesContext';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useTheme } from '@/context/ThemeContext';
import { describeBatchRestorePoint } from '@/presentation/batch/describeBatchRestorePoint';
import type { BatchRestorePoint } from '@/saveJob/saveJob';
import RestorePointCard from './RestorePointCard';

interface BatchCardProps {
  restorePoint: BatchRestorePoint;
  onUndo: () => void;
}

const BatchCard: React.FC<BatchCardProps> = ({ restorePoint, onUndo }) => {
  const { colors } = useTheme();
  const texts = describeBatchRestorePoint(
    restorePoint,
    useDisplayFormat(),
    useServices().getNowMs(),
  );
  const badge = (
    <IconBadge color="accent" size={ROW_ICON_SIZE}>
      <Layers size={20} color={colors.accent} />
    </IconBadge>
  );
  return (
    <RestorePointCard texts={texts} actionLabel="Undo" onPress={onUndo}>
      <ListRow leading={badge} label={texts.title} description={texts.dates} />
    </RestorePointCard>
  );
};

export default BatchCard;

import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import React from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import ListRow from '@/components/common/ListRow';
import RowGroup from '@/components/common/RowGroup';
import { useTheme } from '@/context/ThemeContext';
import { getStepLabel } from '@/presentation/saving/saveTexts';
import type { SaveAction, SaveFailure, SavePending, SaveProgress } from '@/saveJob/saveJob';
import { listStepStatuses, type StepStatus } from '@/saveJob/saveProgress';

const ICON_SIZE = 22;

const STATUS_ICONS = {
  done: { Icon: CircleCheck, color: 'success' },
  undone: { Icon: RotateCcw, color: 'secondary' },
  waiting: { Icon: Clock, color: 'time' },
  failed: { Icon: CircleX, color: 'error' },
  pending: { Icon: Circle, color: 'muted' },
} as const;

const STATUS_LABELS: Record<StepStatus, string> = {
  done: 'Done',
  undone: 'Undone',
  failed: 'Failed',
  waiting: 'Waiting',
  running: 'In progress',
  pending: 'Not started',
};

interface StepListProps {
  action: SaveAction;
  job: SaveProgress | SavePending | SaveFailure;
}

const StepList: React.FC<StepListProps> = ({ action, job }) => {
  const { colors } = useTheme();
  const renderIcon = (status: StepStatus): React.ReactNode => {
    if (status === 'running') {
      return <ActivityIndicator color={colors.accent} style={styles.spinner} />;
    }
    const { Icon, color } = STATUS_ICONS[status];
    return <Icon size={ICON_SIZE} color={colors[color]} />;
  };

  return (
    <RowGroup>
      {listStepStatuses(job).map(({ step, status }) => (
        <View
          key={step}
          accessible
          aria-label={`${getStepLabel(step, action)}: ${STATUS_LABELS[status]}`}
        >
          <ListRow
            leading={renderIcon(status)}
            label={getStepLabel(step, action)}
            value={
              ['undone', 'failed', 'waiting'].includes(status) ? STATUS_LABELS[status] : undefined
            }
          />
        </View>
      ))}
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  spinner: { width: ICON_SIZE, height: ICON_SIZE },
});

export default React.memo(StepList);

import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Hand from 'lucide-react-native/icons/hand';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import React from 'react';
import IconBadge from '@/components/common/IconBadge';
import ListRow from '@/components/common/ListRow';
import { useTheme } from '@/context/ThemeContext';
import type { ScenarioResult } from './storeScenario';

const OUTCOME_APPEARANCE = {
  pending: { icon: CircleDashed, color: 'secondary', label: 'Not checked yet' },
  held: { icon: Check, color: 'success', label: 'Held' },
  notHeld: { icon: X, color: 'error', label: 'Not held' },
  notRun: { icon: Minus, color: 'time', label: 'Couldn’t run' },
  manual: { icon: Hand, color: 'secondary', label: 'Check by hand' },
} as const;

interface AssumptionRowProps {
  assumption: string;
  result: ScenarioResult | undefined;
}

const AssumptionRow: React.FC<AssumptionRowProps> = ({ assumption, result }) => {
  const { colors } = useTheme();
  const { icon: Icon, color, label } = OUTCOME_APPEARANCE[result?.outcome ?? 'pending'];
  const badge = (
    <IconBadge color={color} size={30}>
      <Icon size={16} color={colors[color]} />
    </IconBadge>
  );
  const description = result?.detail ? `${label}: ${result.detail}` : label;
  return <ListRow leading={badge} label={assumption} description={description} />;
};

export default AssumptionRow;

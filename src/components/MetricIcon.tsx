import type { LucideIcon } from 'lucide-react-native';
import Accessibility from 'lucide-react-native/icons/accessibility';
import Activity from 'lucide-react-native/icons/activity';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import Droplets from 'lucide-react-native/icons/droplets';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import Gauge from 'lucide-react-native/icons/gauge';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Metronome from 'lucide-react-native/icons/metronome';
import Mountain from 'lucide-react-native/icons/mountain';
import MoveVertical from 'lucide-react-native/icons/move-vertical';
import Route from 'lucide-react-native/icons/route';
import Ruler from 'lucide-react-native/icons/ruler';
import Timer from 'lucide-react-native/icons/timer';
import Zap from 'lucide-react-native/icons/zap';
import React from 'react';
import type { ColorToken } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { METRIC_APPEARANCE } from '@/presentation/metricAppearance';
import type { MetricKind } from '@/workout/model/metric';

export type MetricIconKind = MetricKind | 'pace' | 'time';

const ICONS_BY_KIND: Record<MetricIconKind, LucideIcon> = {
  heartRate: HeartPulse,
  cadence: Metronome,
  power: Zap,
  speed: Gauge,
  strideLength: Ruler,
  verticalOscillation: MoveVertical,
  groundContactTime: ArrowDownToLine,
  distance: Route,
  energy: Flame,
  restingEnergy: Flame,
  wheelchairPushes: Accessibility,
  elevation: Mountain,
  steps: Footprints,
  flightsClimbed: ChevronsUp,
  swimStrokes: Droplets,
  descent: Mountain,
  waterTemperature: Droplets,
  underwaterDepth: Droplets,
  footDistance: Route,
  rideDistance: Route,
  swimDistance: Route,
  runSpeed: Gauge,
  rideSpeed: Gauge,
  runPower: Zap,
  ridePower: Zap,
  rideCadence: Metronome,
  effortScore: Activity,
  pace: Gauge,
  time: Timer,
};

interface MetricIconProps {
  kind: MetricIconKind;
  size?: number;
  /** Defaults to the metric's own color. */
  color?: ColorToken;
}

const MetricIcon: React.FC<MetricIconProps> = ({ kind, size = 20, color }) => {
  const { colors } = useTheme();
  const Icon = ICONS_BY_KIND[kind];
  const metricColor = METRIC_APPEARANCE[kind].color;
  return <Icon size={size} color={colors[color ?? metricColor]} />;
};

export default MetricIcon;

import React from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import type { SceneProps } from './sceneProps';

const ROWS = [
  { y: 24, color: 'distance', titleWidth: 46 },
  { y: 56, color: 'wheelsFill', titleWidth: 32 },
  { y: 88, color: 'waterFill', titleWidth: 40 },
] as const;

/** A card of three workout rows. */
const RowsScene: React.FC<SceneProps> = ({ colors }) => (
  <>
    <Rect
      x={28}
      y={4}
      width={152}
      height={104}
      rx={14}
      fill={colors.surface}
      stroke={colors.border}
    />
    <Path d="M29 40h150M29 72h150" stroke={colors.track} />
    {ROWS.map(({ y, color, titleWidth }) => (
      <G key={y}>
        <Circle cx={49} cy={y} r={10} fill={colors[color]} opacity={0.18} />
        <Circle cx={49} cy={y} r={4} fill={colors[color]} />
        <Path
          d={`M70 ${y - 4}h${titleWidth}M150 ${y - 4}h16`}
          stroke={colors.muted}
          strokeWidth={5}
        />
        <Path d={`M69.5 ${y + 5}h56`} stroke={colors.border} strokeWidth={4} />
      </G>
    ))}
  </>
);

export default RowsScene;

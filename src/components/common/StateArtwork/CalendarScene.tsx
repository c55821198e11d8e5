import React from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import type { SceneProps } from './sceneProps';

/** A wall calendar with three workouts. */
const CalendarScene: React.FC<SceneProps> = ({ colors }) => (
  <>
    <Rect
      x={34}
      y={12}
      width={140}
      height={110}
      rx={14}
      fill={colors.surface}
      stroke={colors.border}
    />
    <Path d="M35 38V26a13 13 0 0 1 13-13h112a13 13 0 0 1 13 13v12z" fill={colors.primaryTint} />
    <Path d="M68 5v15M140 5v15" stroke={colors.accent} strokeWidth={6} />
    {[58, 80, 102].map((y) => (
      <Path
        key={y}
        d={`M56 ${y}h100`}
        stroke={colors.border}
        strokeWidth={8}
        strokeDasharray="0.1 23.9"
      />
    ))}
    <Circle cx={80} cy={58} r={8} fill={colors.distance} />
    <Circle cx={128} cy={80} r={9.5} fill={colors.wheelsFill} />
    <Circle cx={56} cy={102} r={7} fill={colors.waterFill} />
  </>
);

export default CalendarScene;

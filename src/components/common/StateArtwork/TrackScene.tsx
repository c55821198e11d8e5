import React from 'react';
import { Path, Rect } from 'react-native-svg';
import type { SceneProps } from './sceneProps';

/** A running track with one lap on it, as in the app icon. */
const TrackScene: React.FC<SceneProps> = ({ colors, tint, isComplete }) => (
  <>
    <Rect
      x={30}
      y={11}
      width={148}
      height={74}
      rx={37}
      stroke={tint}
      strokeWidth={20}
      strokeOpacity={0.14}
    />
    <Rect x={25} y={6} width={158} height={84} rx={42} stroke={colors.surface} />
    <Rect x={35} y={16} width={138} height={64} rx={32} stroke={colors.surface} />
    <Path d="M104 11H67a37 37 0 0 0 0 74h74a37 37 0 0 0 37-37" stroke={tint} strokeWidth={4} />
    <Path
      d="M178 48a37 37 0 0 0-37-37h-37"
      stroke={tint}
      strokeWidth={4}
      strokeDasharray={isComplete ? undefined : '0.1 9.4'}
    />
  </>
);

export default TrackScene;

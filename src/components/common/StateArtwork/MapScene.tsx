import React from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import type { SceneProps } from './sceneProps';

/** A route on a map, above a second card. */
const MapScene: React.FC<SceneProps> = ({ colors, isComplete }) => {
  const cardProps = { x: 32, y: 14, width: 144, height: 106, rx: 14 };
  return (
    <>
      <Rect {...cardProps} fill={colors.border} opacity={0.7} transform="rotate(7 104 67)" />
      <G transform="rotate(-4 104 67)">
        <Rect {...cardProps} fill={colors.surface} stroke={colors.border} />
        <Rect x={38} y={20} width={132} height={94} rx={9} fill={colors.mapGround} />
        <Path
          d="M38 46h132M38 90h132M68 20v94M140 20v94"
          stroke={colors.mapStreet}
          strokeWidth={3}
          strokeLinecap="butt"
        />
        <Path d="M78 68c0-12 14-15 25-12s24-8 29 2-8 20-26 22-28 0-28-12z" fill={colors.mapWater} />
        <Path
          d="M84 98C64 98 54 84 58 66s14-30 32-28 22 2 34-3"
          stroke={colors.distance}
          strokeWidth={4}
        />
        <Path
          d="M124 35c18-6 30 8 28 24s-14 26-30 32-22 7-38 7"
          stroke={colors.distance}
          strokeWidth={4}
          strokeDasharray={isComplete ? undefined : '0.1 8.6'}
        />
        <Circle
          cx={84}
          cy={98}
          r={5.5}
          fill={colors.routeStart}
          stroke={colors.onPrimary}
          strokeWidth={2}
        />
      </G>
    </>
  );
};

export default MapScene;

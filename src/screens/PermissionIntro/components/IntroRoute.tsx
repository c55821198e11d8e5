import React from 'react';
import { Circle, G, Path, Rect, Text as SvgText } from 'react-native-svg';
import { useTheme } from '@/context/ThemeContext';

const RECORDED_PARTS =
  'M104 174C66 162 58 134 74 104s44-50 78-48 44 4 66 0M324 112c-10 24-34 40-62 52s-46 22-78 21-36-1-56-5';
const RESTORED_PART = 'M218 56c20-4 34-14 60-12s58 28 46 68';

const IntroRoute: React.FC = () => {
  const { colors } = useTheme();
  const markerProps = { stroke: colors.onPrimary, strokeWidth: 2.5 };
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d={RECORDED_PARTS + RESTORED_PART} stroke={colors.surface} strokeWidth={11} />
      <Path
        d={RESTORED_PART}
        stroke={colors.routeEdit}
        strokeWidth={6}
        strokeDasharray="0.1 10.4"
      />
      <Path d={RECORDED_PARTS} stroke={colors.distance} strokeWidth={6} />
      <Circle cx={104} cy={174} r={7.5} fill={colors.routeStart} {...markerProps} />
      <Rect x={121} y={173} width={14} height={14} rx={4} fill={colors.routeEnd} {...markerProps} />
      <G transform="translate(186 -8)">
        <Path d="M79 33l8 8 8-8z" fill={colors.surface} />
        <Rect width={174} height={34} rx={17} fill={colors.surface} />
        <Circle cx={18} cy={17} r={10} fill={colors.success} />
        <Path d="M13.5 17l3 3.5 6-6.5" stroke={colors.surface} strokeWidth={2.2} />
        <SvgText
          x={99}
          y={21.5}
          fill={colors.text}
          fontSize={12.5}
          fontWeight="600"
          textAnchor="middle"
        >
          Missing part restored
        </SvgText>
      </G>
    </G>
  );
};

export default IntroRoute;

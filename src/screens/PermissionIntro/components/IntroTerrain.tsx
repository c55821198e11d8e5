import React from 'react';
import { G, Path } from 'react-native-svg';
import { useTheme } from '@/context/ThemeContext';

const STREET_OFFSETS = [
  -190, -140, -96, -50, -14, 26, 78, 116, 168, 214, 252, 300, 344, 380, 428, 470, 520,
];
const STREETS = STREET_OFFSETS.map((offset) => `M${offset} -300v800M-200 ${offset}h800`).join('');
const MAIN_ROADS =
  'M-120 150C-40 120 10 90 50 30S150-50 260-200M150 420C220 260 300 226 350 190s90-40 170-44';
const PARKS = [
  'M84 186C44 172 30 136 52 98S104 34 152 38s62 2 100-12 94 10 98 56-24 82-70 100-56 20-96 20-64-4-100-16z',
  'M-60 10c30-36 70-30 76 0s-20 56-52 60-44-36-24-60z',
  'M366 222c24-30 76-34 92-6s-10 64-52 64-58-34-40-58z',
].join('');
const LAKE = 'M98 132c-4-26 22-52 56-52s52 6 82-6 66-8 68 18-28 38-62 50-44 22-76 20-64-6-68-30z';
const RIVER = 'M292 82c40-6 48-40 84-50s70-40 150-50M112 146C80 160 50 170 30 200s-60 40-150 70';

const IntroTerrain: React.FC = () => {
  const { colors } = useTheme();
  return (
    <G fill="none">
      <Path
        d={STREETS}
        stroke={colors.mapStreet}
        strokeWidth={2.5}
        transform="rotate(-14 195 110)"
      />
      <Path d={MAIN_ROADS} stroke={colors.mapStreet} strokeWidth={8} />
      <Path d={PARKS} fill={colors.mapPark} />
      <Path d={RIVER} stroke={colors.mapWater} strokeWidth={11} />
      <Path d={LAKE} fill={colors.mapWater} />
    </G>
  );
};

export default IntroTerrain;

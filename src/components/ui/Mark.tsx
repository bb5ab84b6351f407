import type { ReactNode } from 'react';
import Svg, { Polygon } from 'react-native-svg';

import { COLORS } from '@/constants/theme';

/** The triangles of assets/mark.svg, clockwise from the top. */
const TRIANGLE_POINTS = [
  '50,45.8 27.42,6.7 72.58,6.7',
  '53.64,47.9 76.21,8.8 98.79,47.9',
  '53.64,52.1 98.79,52.1 76.21,91.2',
  '50,54.2 72.58,93.3 27.42,93.3',
  '46.36,52.1 23.79,91.2 1.21,52.1',
  '46.36,47.9 1.21,47.9 23.79,8.8',
];
const OPACITY_STEP = 0.13;

export function Mark({ size }: { size: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      {TRIANGLE_POINTS.map((points, index) => (
        <Polygon
          key={points}
          points={points}
          fill={COLORS.primary}
          opacity={1 - index * OPACITY_STEP}
        />
      ))}
    </Svg>
  );
}

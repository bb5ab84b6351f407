import { create } from 'twrnc';

import { COLORS, RADII } from '@/constants/theme';

const borderRadius = Object.fromEntries(
  Object.entries(RADII).map(([name, radius]) => [name, `${radius}px`])
);

export const tw = create({ theme: { colors: COLORS, borderRadius } });

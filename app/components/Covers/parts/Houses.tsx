import { G, Path } from 'react-native-svg';

import { formatTransform, type Placement } from './canvas';

interface HousesProps {
  at: readonly Placement[];
  wallColor: string;
  roofColor: string;
}

export function Houses({ at, wallColor, roofColor }: HousesProps) {
  return at.map(formatTransform).map((transform) => (
    <G key={transform} transform={transform} fill={roofColor}>
      <Path d="M-9 2V-8L-4.5-13L0-8H10V2Z" fill={wallColor} />
      <Path d="M0-8H10V2H0Z" fillOpacity={0.3} />
      <Path d="M-5-13.5H6.5L11.5-7.5H0ZM-5.5-7h2v3h-2ZM2-5.5h2v2.5H2ZM6-5.5h2v2.5H6Z" />
    </G>
  ));
}

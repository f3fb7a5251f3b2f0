import { SCALLOP_PATH, SCALLOP_SIZE } from '@vieira/core';
import Svg, { Path } from 'react-native-svg';

interface ScallopMarkProps {
  size: number;
  color: string;
}

export function ScallopMark({ size, color }: ScallopMarkProps) {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${SCALLOP_SIZE} ${SCALLOP_SIZE}`} aria-hidden>
      <Path d={SCALLOP_PATH} fill={color} />
    </Svg>
  );
}

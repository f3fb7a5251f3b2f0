import { useId } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { CANVAS, type Point } from './canvas';

const HORIZON_Y = 92;

export function Sky({
  colors,
}: {
  colors: readonly [top: string, middle: string, horizon: string];
}) {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          y1={CANVAS.top}
          x2={0}
          y2={HORIZON_Y}
        >
          <Stop offset={0} stopColor={colors[0]} />
          <Stop offset={0.48} stopColor={colors[1]} />
          <Stop offset={1} stopColor={colors[2]} />
        </LinearGradient>
      </Defs>
      <Path
        d={`M0 ${CANVAS.top}H${CANVAS.width}V${CANVAS.bottom}H0Z`}
        fill={`url(#${gradientId})`}
      />
    </>
  );
}

interface SunProps {
  center: Point;
  radius: number;
  color: string;
}

export function Sun({ center: [x, y], radius, color }: SunProps) {
  return (
    <G fill={color}>
      <Circle cx={x} cy={y} r={radius + 44} opacity={0.08} />
      <Circle cx={x} cy={y} r={radius + 26} opacity={0.12} />
      <Circle cx={x} cy={y} r={radius + 11} opacity={0.22} />
      <Circle cx={x} cy={y} r={radius} />
    </G>
  );
}

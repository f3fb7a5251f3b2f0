import { MAP_COLORS, type RouteLine } from '@vieira/core';
import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import {
  createProfilePaths,
  createProfileScale,
  sampleProfile,
  type ProfileSample,
  type ProfileScale,
} from './elevationProfile';

const WIDTH = 60;
const HEIGHT = 30;

interface ProfileShapeProps {
  samples: readonly ProfileSample[];
  scale: ProfileScale;
  color: string;
}

export function ProfileShape({ samples, scale, color }: ProfileShapeProps) {
  if (samples.length < 2) return null;
  const { linePath, areaPath } = createProfilePaths(samples, scale);
  return (
    <>
      <Path d={areaPath} fill={color} fillOpacity={0.16} />
      <Path d={linePath} fill="none" stroke={color} strokeWidth={2} strokeLinejoin="round" />
    </>
  );
}

export interface LineSection {
  line: RouteLine;
  startKm: number;
  endKm: number;
}

/** A decorative profile for a list row. */
export const ElevationSparkline = memo(function ElevationSparkline(section: LineSection) {
  const samples = sampleProfile(section.line, section.startKm, section.endKm, 24);
  if (samples.length === 0) return null;
  const scale = createProfileScale(samples, WIDTH, HEIGHT);
  return (
    <Svg aria-hidden width={WIDTH} height={HEIGHT}>
      <ProfileShape samples={samples} scale={scale} color={MAP_COLORS.walked} />
    </Svg>
  );
});

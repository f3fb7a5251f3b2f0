import { CATALOG_ROUTE_IDS, type CatalogRouteId } from '@vieira/core';
import { type ComponentType, memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { AragonesScene } from './scenes/AragonesScene';
import { CustomRouteScene } from './scenes/CustomRouteScene';
import { EsteScene } from './scenes/EsteScene';
import { FinisterreScene } from './scenes/FinisterreScene';
import { FrancesScene } from './scenes/FrancesScene';
import { InglesScene } from './scenes/InglesScene';
import { LePuyScene } from './scenes/LePuyScene';
import { NorteScene } from './scenes/NorteScene';
import { PlataScene } from './scenes/PlataScene';
import { PortuguesScene } from './scenes/PortuguesScene';
import { PrimitivoScene } from './scenes/PrimitivoScene';

const SCENES: Record<CatalogRouteId, ComponentType> = {
  frances: FrancesScene,
  portugues: PortuguesScene,
  norte: NorteScene,
  primitivo: PrimitivoScene,
  ingles: InglesScene,
  plata: PlataScene,
  aragones: AragonesScene,
  finisterre: FinisterreScene,
  este: EsteScene,
  'le-puy': LePuyScene,
};

/**
 * A narrow parent crops the left side, so every landmark lies right of x = 164, inside a square
 * crop. Scenes are dark below y = 100 and left of x = 235, where a card has its white title.
 */
const VIEW_BOXES = { card: '0 0 360 196', hero: '0 -62 360 268' };

interface RouteCoverProps {
  routeId: string;
  variant?: 'card' | 'hero';
}

/** Fills its parent with the route's illustration. */
export const RouteCover = memo(function RouteCover({ routeId, variant = 'card' }: RouteCoverProps) {
  const catalogRouteId = CATALOG_ROUTE_IDS.find((id) => id === routeId);
  const Scene = catalogRouteId ? SCENES[catalogRouteId] : CustomRouteScene;
  return (
    <View style={[StyleSheet.absoluteFill, styles.cover]} aria-hidden>
      <Svg
        width="100%"
        height="100%"
        viewBox={VIEW_BOXES[variant]}
        preserveAspectRatio="xMaxYMid slice"
      >
        <Scene />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  cover: { overflow: 'hidden', pointerEvents: 'none' },
});

import 'maplibre-gl/dist/maplibre-gl.css';

import type { Bounds, Catalog } from '@vieira/core';
import { memoize } from 'es-toolkit';
import { prewarm } from 'maplibre-gl';
import { useEffect, useRef, useState, type RefObject } from 'react';
import { createStore, useStore } from 'zustand';

import { useTheme } from '../../../app/hooks/useTheme';
import type { Connectivity } from '../../../app/services/connectivity/Connectivity';
import type { MapView, MapViewProps } from '../../../app/services/map/MapView';
import { createCollection } from '../../../app/services/map/overlayFeatures';
import type { MapTheme } from '../../../app/services/map/overlayLayers';
import { BASEMAP_COLORS } from './basemapLayers';
import type { FakeOfflineMaps } from './createFakeOfflineMaps';
import { createMapController, type MapController } from './createMapController';
import { createMapStyle, hasContentPack } from './createMapStyle';
import { loadBasemap, type Basemap } from './loadBasemap';
import { MapAttribution } from './MapAttribution';
import { buildOfflineMask, OFFLINE_MASK_ID } from './offlineMask';
import { buildSettlementFeatures } from './settlementFeatures';
import { registerTerrainProtocol } from './terrainTiles';
import { useMapProps } from './useMapProps';

const NO_MASK = createCollection([]);

interface MapLibreDependencies {
  offlineMaps: FakeOfflineMaps;
  connectivity: Connectivity;
  catalog: Catalog;
}

interface BasemapState {
  basemap: Basemap | null;
  isOnline: boolean;
  readyBounds: Bounds[];
}

interface ThemedMapProps extends MapViewProps {
  theme: MapTheme;
  /** Carries the zoom to the map that replaces this one, for a `camera` without `zoom`. */
  zoomRef: RefObject<number>;
}

/** The browser preview's map. Like Mapbox, offline it has a basemap only inside ready packs. */
export function createMapLibreMapView({
  offlineMaps,
  connectivity,
  catalog,
}: MapLibreDependencies): MapView {
  const store = createStore<BasemapState>(() => ({
    basemap: null,
    isOnline: true,
    readyBounds: [],
  }));
  connectivity.subscribe(({ isOnline }) => store.setState({ isOnline }));
  offlineMaps.subscribeToReadyBounds((readyBounds) => store.setState({ readyBounds }));
  // Keeps MapLibre's worker alive between screens.
  prewarm();
  void loadBasemap().then((basemap) => {
    registerTerrainProtocol(basemap.manifest.reliefTileIds);
    store.setState({ basemap });
  });

  // Deferred to the first map, because it parses every route of the catalog.
  const getSettlementsUrl = memoize(({ manifest }: Basemap) => {
    const features = buildSettlementFeatures(manifest.settlements, catalog);
    return URL.createObjectURL(new Blob([JSON.stringify(features)]));
  });

  function ThemedMap({ theme, zoomRef, ...props }: ThemedMapProps) {
    const { isInteractive = true } = props;
    const { basemap, isOnline, readyBounds } = useStore(store);
    const containerRef = useRef<HTMLDivElement>(null);
    const [controller, setController] = useState<MapController | null>(null);

    useEffect(() => {
      if (!basemap || !containerRef.current) return;
      const newController = createMapController({
        container: containerRef.current,
        style: createMapStyle(basemap, getSettlementsUrl(basemap), theme),
        images: basemap.images,
        isInteractive,
        zoom: zoomRef.current,
      });
      newController.map.on('style.load', () => setController(newController));
      return () => {
        zoomRef.current = newController.map.getZoom();
        newController.map.remove();
      };
    }, [basemap, theme, isInteractive, zoomRef]);

    useEffect(() => {
      controller?.setFeatures(OFFLINE_MASK_ID, isOnline ? NO_MASK : buildOfflineMask(readyBounds));
    }, [controller, isOnline, readyBounds]);

    useMapProps(controller, props);

    return (
      <div
        style={{
          position: 'absolute',
          inset: 0,
          pointerEvents: isInteractive ? undefined : 'none',
        }}
      >
        <div
          ref={containerRef}
          role={isInteractive ? 'region' : 'img'}
          aria-label={props.accessibilityLabel}
          data-testid="map"
          data-map-idle="false"
          style={{ height: '100%', background: BASEMAP_COLORS[theme].land }}
        />
        {basemap && (
          <MapAttribution
            hasPack={hasContentPack(basemap)}
            theme={theme}
            bottomInset={props.insets?.bottom ?? 0}
          />
        )}
      </div>
    );
  }

  return function MapLibreMapView(props: MapViewProps) {
    const theme = useTheme().isDark ? 'dark' : 'light';
    const zoomRef = useRef(0);
    // Both values are fixed when a MapLibre map is created.
    const key = `${theme}-${String(props.isInteractive ?? true)}`;
    return <ThemedMap key={key} {...props} theme={theme} zoomRef={zoomRef} />;
  };
}

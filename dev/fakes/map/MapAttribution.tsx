import type { MapTheme } from '../../../app/services/map/overlayLayers';
import { LABEL_FONTS } from '../../basemap/basemapManifest';
import { BASEMAP_COLORS } from './basemapLayers';

const BUILT_IN_TEXT = 'Illustrative terrain · Natural Earth · GeoNames';
const PACK_TEXT = '© OpenStreetMap contributors · ign.es · GeoNames';
const PACK_TOOLTIP = `${PACK_TEXT} · GSHHG · Natural Earth · Terrain: NASA SRTM, Viewfinder Panoramas; illustrative where they are unavailable`;

interface MapAttributionProps {
  hasPack: boolean;
  theme: MapTheme;
  bottomInset: number;
}

export function MapAttribution({ hasPack, theme, bottomInset }: MapAttributionProps) {
  const colors = BASEMAP_COLORS[theme];
  return (
    <small
      title={hasPack ? PACK_TOOLTIP : undefined}
      style={{
        position: 'absolute',
        left: 12,
        bottom: bottomInset + 6,
        padding: '1px 6px',
        borderRadius: 7,
        font: `9px/12px ${LABEL_FONTS.basemap}`,
        color: colors.label,
        background: colors.halo,
      }}
    >
      {hasPack ? PACK_TEXT : BUILT_IN_TEXT}
    </small>
  );
}

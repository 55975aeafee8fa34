import { bbox } from '@turf/bbox';
import type { MultiPolygon, Position } from 'geojson';

import type { GeoBounds } from '@/db/repositories/unload-positions';

/** The fraction of a drawing's width or height that the boundary fills. */
const FILL_FRACTION = 0.8;

/** A north-up drawing of width by height units, and the ground that it shows. */
export interface MapFrame extends GeoBounds {
  width: number;
  height: number;
}

/** Centers boundary in the drawing, at the same ground scale in both directions. */
export function createMapFrame(boundary: MultiPolygon, width: number, height: number): MapFrame {
  const [west, south, east, north] = bbox(boundary);
  const centerLon = (west + east) / 2;
  const centerLat = (south + north) / 2;
  const lonScale = Math.cos((centerLat * Math.PI) / 180);
  const latPerUnit = Math.max(((east - west) * lonScale) / width, (north - south) / height) / FILL_FRACTION;
  const halfLonSpan = (width * latPerUnit) / lonScale / 2;
  const halfLatSpan = (height * latPerUnit) / 2;
  return {
    width,
    height,
    west: centerLon - halfLonSpan,
    east: centerLon + halfLonSpan,
    south: centerLat - halfLatSpan,
    north: centerLat + halfLatSpan,
  };
}

function formatPoint({ west, south, east, north, width, height }: MapFrame, [lon = 0, lat = 0]: Position): string {
  const x = ((lon - west) / (east - west)) * width;
  const y = ((north - lat) / (north - south)) * height;
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Returns SVG path data. Fill it with the even-odd rule, which leaves holes empty. */
export function createOutlinePath(frame: MapFrame, boundary: MultiPolygon): string {
  const rings = boundary.coordinates.flat();
  return rings.map((ring) => `M${ring.map((position) => formatPoint(frame, position)).join('L')}Z`).join('');
}

/** Returns SVG path data that a stroke with round caps draws as one dot per position. */
export function createDotsPath(frame: MapFrame, positions: { lat: number; lon: number }[]): string {
  return positions.map(({ lat, lon }) => `M${formatPoint(frame, [lon, lat])}h0.01`).join('');
}

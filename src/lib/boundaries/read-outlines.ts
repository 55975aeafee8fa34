import { flattenEach } from '@turf/meta';
import type { GeoJsonProperties, Position } from 'geojson';

import type { PickedFile } from '@/services/files';

import { formatNumber } from '../format-number';
import { mapInTimeSlices } from '../map-in-time-slices';
import {
  BoundaryFileError,
  BYTES_PER_MB,
  MAX_FILE_SIZE_MB,
  MAX_OUTLINE_COUNT,
  type Layer,
  type Outline,
} from './boundary-file';
import { cleanPolygons } from './create-boundary';
import { addNameProperties } from './outline-names';
import { createLonLatConverter } from './projection';
import { readLayers } from './read-layers';

/** A feature's polygons in the coordinates of its file. */
interface Shape {
  path: string;
  properties: GeoJsonProperties;
  polygons: Position[][][];
  convertToLonLat(position: Position): Position;
}

/** Returns at least one outline, or throws a BoundaryFileError that names the cause. */
export async function readOutlines(file: PickedFile): Promise<Outline[]> {
  if (file.sizeBytes > MAX_FILE_SIZE_MB * BYTES_PER_MB) {
    throw new BoundaryFileError(
      `This file is larger than ${MAX_FILE_SIZE_MB} MB. Export only boundaries, or fewer fields.`,
    );
  }
  const bytes = await file.readBytes();
  try {
    return await collectOutlines(readLayers(file.name, bytes));
  } catch (error) {
    if (error instanceof BoundaryFileError) throw error;
    throw new BoundaryFileError('This file is damaged or incomplete. Export or download it again.', { cause: error });
  }
}

async function collectOutlines(layers: Layer[]): Promise<Outline[]> {
  const convertedOutlines = await mapInTimeSlices(layers.flatMap(listLayerShapes), createOutline);
  const outlines = convertedOutlines.filter((outline) => outline.polygons.length > 0);
  if (outlines.length > MAX_OUTLINE_COUNT) {
    throw new BoundaryFileError(
      `This file has ${formatNumber(outlines.length)} outlines. Export at most ${formatNumber(MAX_OUTLINE_COUNT)} at a time.`,
    );
  }
  if (outlines.length > 0) return addNameProperties(outlines);

  const features = layers.flatMap((layer) => layer.features);
  throw new BoundaryFileError(
    features.some((feature) => /Point|LineString/.test(feature.geometry?.type ?? ''))
      ? 'This file holds no field boundaries, only points or lines, such as yield data or guidance lines.'
      : 'This file holds no field boundaries. Export them as polygons in a shapefile, KML or GeoJSON.',
  );
}

function listLayerShapes({ path, features, projection }: Layer): Shape[] {
  const shapes = features
    .map((feature) => ({ properties: feature.properties, polygons: getPolygons(feature) }))
    .filter((shape) => shape.polygons.length > 0);
  // The projection of a layer without polygons does not matter.
  if (shapes.length === 0) return [];

  const convertToLonLat = createLonLatConverter(projection);
  return shapes.map((shape) => ({ ...shape, path, convertToLonLat }));
}

function createOutline({ path, properties, polygons, convertToLonLat }: Shape): Outline {
  return {
    path,
    properties: getTextProperties(properties),
    polygons: cleanPolygons(polygons.map((rings) => rings.map((ring) => ring.map(convertToLonLat)))),
  };
}

function getPolygons({ geometry }: Layer['features'][number]): Position[][][] {
  const polygons: Position[][][] = [];
  if (!geometry) return polygons;
  flattenEach(geometry, (part) => {
    if (part.geometry.type === 'Polygon') polygons.push(part.geometry.coordinates);
  });
  return polygons;
}

function getTextProperties(properties: GeoJsonProperties): Record<string, string> {
  const entries = Object.entries(properties ?? {})
    .filter(([, value]) => typeof value === 'string' || typeof value === 'number')
    .map(([key, value]) => [
      key,
      String(value)
        .normalize()
        .replace(/[\s\0]+/g, ' ')
        .trim(),
    ]);
  return Object.fromEntries(entries.filter(([, text]) => text !== ''));
}

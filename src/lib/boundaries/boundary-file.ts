import type { Feature, Geometry, Position } from 'geojson';

export const MAX_FILE_SIZE_MB = 10;
export const MAX_UNZIPPED_SIZE_MB = 20;
export const MAX_OUTLINE_COUNT = 2000;
export const BYTES_PER_MB = 1_000_000;

/** Its message is shown to the user. */
export class BoundaryFileError extends Error {}

/** The content of one GeoJSON file, KML file or shapefile. */
export interface Layer {
  /** Starts with the name of the picked file, also inside an archive. */
  path: string;
  features: Feature<Geometry | null>[];
  /** A CRS name or WKT. Undefined when the file declares none. */
  projection?: string;
}

/** The polygons of one feature, in longitude and latitude. */
export interface Outline {
  path: string;
  /** The feature's properties that are not empty, as text. */
  properties: Record<string, string>;
  polygons: Position[][][];
}

import { strFromU8 } from 'fflate';

import type { Layer } from './boundary-file';
import { readDbf } from './read-dbf';

// `import` would select the ES module build, whose dependency but-unzip has no entry point for React Native.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const { parseShp }: typeof import('shpjs') = require('shpjs');

interface ShapefileParts {
  shp: Uint8Array;
  dbf?: Uint8Array;
  prj?: Uint8Array;
  cpg?: Uint8Array;
}

export function readShapefile(path: string, { shp, dbf, prj, cpg }: ShapefileParts): Layer {
  // parseShp is not given prj, because it silently ignores a projection that it does not know.
  const geometries = parseShp(shp as Uint8Array<ArrayBuffer>);
  const rows = dbf ? readDbf(dbf, cpg && strFromU8(cpg)) : geometries.map(() => ({}));
  if (rows.length !== geometries.length) {
    throw new RangeError(`${path} has ${geometries.length} shapes but ${rows.length} attribute rows`);
  }

  const features = geometries
    .map((geometry, index) => ({ type: 'Feature' as const, geometry, properties: rows[index] ?? null }))
    .filter((feature) => feature.properties !== null);
  return { path, features, projection: prj && strFromU8(prj).trim() };
}

import { attempt } from 'es-toolkit';
import { z } from 'zod';

import { BoundaryFileError, type Layer } from './boundary-file';

const geoJsonSchema = z.looseObject({
  type: z.string().regex(/^(Feature|(Feature|Geometry)Collection|(Multi)?(Point|LineString|Polygon))$/),
  crs: z.object({ properties: z.record(z.string(), z.unknown()) }).nullish(),
});

/** JSON that is not GeoJSON, such as the metadata in a farm software export, gives a layer without features. */
export function readGeoJson(path: string, text: string): Layer {
  const [syntaxError, json] = attempt<unknown, Error>(() => JSON.parse(text));
  if (syntaxError) {
    throw new BoundaryFileError(`${path} is not valid JSON. It may be incomplete or edited by hand. Export it again.`);
  }
  const { data } = geoJsonSchema.safeParse(json);
  if (!data) return { path, features: [] };

  const singleFeature = data.type === 'Feature' ? data : { type: 'Feature', properties: {}, geometry: data };
  const features = (data.type === 'FeatureCollection' ? data.features : [singleFeature]) as Layer['features'];
  const crsName = data.crs?.properties.name ?? data.crs?.properties.code;
  return { path, features, projection: crsName ? String(crsName) : undefined };
}

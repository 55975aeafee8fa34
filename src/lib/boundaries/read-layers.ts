import { mapKeys } from 'es-toolkit';
import { strFromU8, unzipSync } from 'fflate';

import { BoundaryFileError, BYTES_PER_MB, MAX_UNZIPPED_SIZE_MB, type Layer } from './boundary-file';
import { readGeoJson } from './read-geojson';
import { readKml } from './read-kml';
import { readShapefile } from './read-shapefile';

const READABLE_ENTRY_PATTERN = /\.(shp|dbf|prj|cpg|kml|geojson|json|kmz|zip)$/i;
/** macOS adds a "._" entry of metadata for every file that it zips. */
const METADATA_ENTRY_PATTERN = /(^|\/)(__MACOSX\/|\._)/;
const SHAPEFILE_PART_PATTERN = /\.(shp|shx|dbf|prj|cpg)$/i;

/** Shared by an archive and the archives inside it. */
interface UnzipBudget {
  remainingBytes: number;
}

/** Selects the format by content, because mail and messaging apps often change a file's extension. */
export function readLayers(fileName: string, bytes: Uint8Array): Layer[] {
  if (strFromU8(bytes.subarray(0, 2), true) === 'PK') {
    return readArchive(fileName, bytes, { remainingBytes: MAX_UNZIPPED_SIZE_MB * BYTES_PER_MB });
  }
  const text = decodeText(bytes);
  if (text.startsWith('{')) return [readGeoJson(fileName, text)];
  if (text.startsWith('<')) return [readKml(fileName, text)];

  if (text === '') throw new BoundaryFileError('This file is empty.');
  throw new BoundaryFileError(
    SHAPEFILE_PART_PATTERN.test(fileName)
      ? 'This is one part of a shapefile. Zip its .shp, .dbf and .prj files together, and choose the zip file.'
      : 'This is not a zipped shapefile, a KMZ file, or a KML or GeoJSON file saved as UTF-8.',
  );
}

function decodeText(bytes: Uint8Array): string {
  return new TextDecoder().decode(bytes).trim();
}

function unzipEntries(bytes: Uint8Array, budget: UnzipBudget): Record<string, Uint8Array> {
  return unzipSync(bytes, {
    // Runs before an entry is inflated, and fflate never allocates more than originalSize for it.
    filter({ name, originalSize }) {
      if (!READABLE_ENTRY_PATTERN.test(name) || METADATA_ENTRY_PATTERN.test(name)) return false;
      budget.remainingBytes -= originalSize;
      if (budget.remainingBytes >= 0) return originalSize > 0;
      throw new BoundaryFileError(
        `This file is larger than ${MAX_UNZIPPED_SIZE_MB} MB when unzipped. Export only boundaries, or fewer fields.`,
      );
    },
  });
}

function readArchive(archivePath: string, archiveBytes: Uint8Array, budget: UnzipBudget): Layer[] {
  const entries = unzipEntries(archiveBytes, budget);
  const entriesByLowercaseName = mapKeys(entries, (_bytes, name) => name.toLowerCase());

  return Object.entries(entries).flatMap(([name, bytes]) => {
    const path = `${archivePath}/${name}`;
    if (/\.(zip|kmz)$/i.test(name)) return readArchive(path, bytes, budget);
    if (/\.kml$/i.test(name)) return readKml(path, decodeText(bytes));
    if (/json$/i.test(name)) return readGeoJson(path, decodeText(bytes));
    if (!/\.shp$/i.test(name)) return [];

    const getPart = (extension: string) => entriesByLowercaseName[name.toLowerCase().replace(/shp$/, extension)];
    return readShapefile(path, { shp: bytes, dbf: getPart('dbf'), prj: getPart('prj'), cpg: getPart('cpg') });
  });
}

import { kml } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import { noop, omitBy } from 'es-toolkit';

import type { Layer } from './boundary-file';

/** ArcGIS and Google Earth exports use these prefixes without declaring them. */
const IMPLIED_NAMESPACES = {
  xsi: 'http://www.w3.org/2001/XMLSchema-instance',
  gx: 'http://www.google.com/kml/ext/2.2',
};
const STYLE_PROPERTY_PATTERN = /^(styleUrl$|styleHash$|visibility$|(stroke|fill|icon)(-|$)|label-)/;
const DEFAULT_PLACEMARK_NAME_PATTERN = /^untitled polygon$/i;

export function readKml(path: string, text: string): Layer {
  // onError receives the faults that the parser recovers from, such as a bare "&". A fatal one still throws.
  const document = new DOMParser({ xmlns: IMPLIED_NAMESPACES, onError: noop, locator: false }).parseFromString(
    text,
    'text/xml',
  );
  // Google Earth accepts a space after a comma, which togeojson takes for the end of a position.
  for (const element of Array.from(document.getElementsByTagName('coordinates'))) {
    element.textContent = (element.textContent ?? '').replace(/,\s+/g, ',');
  }

  const features = kml(document).features.map((feature) => ({
    ...feature,
    properties: omitBy(
      feature.properties ?? {},
      (value, key) => STYLE_PROPERTY_PATTERN.test(String(key)) || DEFAULT_PLACEMARK_NAME_PATTERN.test(String(value)),
    ),
  }));
  return { path, features };
}

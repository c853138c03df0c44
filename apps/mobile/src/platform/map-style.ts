export interface MapLines {
  id: string;
  /** Each feature is drawn in its `color` property. */
  data: GeoJSON.FeatureCollection;
  width: number;
}

export interface MapViewProps {
  label: string;
  /** Without it the map is only `backgroundColor`, and nothing is fetched. */
  styleUrl: string | undefined;
  backgroundColor: string;
  /** From the bottom up. */
  lines: readonly MapLines[];
  camera: { center: [lng: number, lat: number]; zoom: number; bearing: number; pitch: number };
  onStyleFailed: () => void;
  /** A browser without WebGL cannot draw a map at all. */
  onUnsupported: () => void;
}

interface PlainStyle {
  version: 8;
  sources: Record<string, never>;
  layers: { id: string; type: 'background'; paint: { 'background-color': string } }[];
}

export const plainStyle = (color: string): PlainStyle => ({
  version: 8,
  sources: {},
  layers: [{ id: 'ground', type: 'background', paint: { 'background-color': color } }],
});

interface LineLayer {
  id: string;
  type: 'line';
  layout: { 'line-cap': 'round'; 'line-join': 'round' };
  paint: { 'line-color': ['get', 'color']; 'line-width': number };
}

export const lineLayer = ({ id, width }: MapLines): LineLayer => ({
  id,
  type: 'line',
  layout: { 'line-cap': 'round', 'line-join': 'round' },
  paint: { 'line-color': ['get', 'color'], 'line-width': width },
});

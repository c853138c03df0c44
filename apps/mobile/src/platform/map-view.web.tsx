import { Map as GlMap, setWorkerUrl, type StyleSpecification } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { lineLayer, plainStyle, type MapLines, type MapViewProps } from './map-style';

// Metro cannot bundle a worker, so the build serves this file beside the app.
setWorkerUrl('/maplibre-gl-worker.mjs');

/** In place of MapLibre's style sheet, which would be loaded at every launch. */
const CREDIT_STYLE =
  'position:absolute;right:0;bottom:0;padding:0 8px;font:11px/18px sans-serif;background:#fffc;color:#111';
const CREDIT_CSS = `.maplibregl-ctrl-attrib{${CREDIT_STYLE}} .maplibregl-ctrl-attrib-button,.maplibregl-attrib-empty{display:none}`;

function withLines(style: StyleSpecification, lines: readonly MapLines[]): StyleSpecification {
  const sources = lines.map(({ id, data }) => [id, { type: 'geojson', data }]);
  return {
    ...style,
    sources: { ...style.sources, ...Object.fromEntries(sources) },
    layers: [...style.layers, ...lines.map((each) => ({ ...lineLayer(each), source: each.id }))],
  };
}

export function MapView({
  label,
  styleUrl,
  backgroundColor,
  lines,
  camera,
  onStyleFailed,
  onUnsupported,
}: MapViewProps): ReactNode {
  const container = useRef<HTMLDivElement>(null);
  const map = useRef<GlMap>(undefined);
  const reportUnsupported = useEffectEvent(onUnsupported);
  const reportStyleFailed = useEffectEvent(onStyleFailed);

  useEffect(() => {
    const element = container.current;
    if (!element) return;
    try {
      const shown = new GlMap({
        container: element,
        interactive: false,
        attributionControl: { compact: false },
      });
      shown.on('error', () => reportStyleFailed());
      // A canvas says nothing of itself, so the camera that it was drawn with is noted on its frame.
      shown.on('render', () => {
        const [center, pitch, bearing] = [shown.getCenter(), shown.getPitch(), shown.getBearing()];
        element.dataset.camera = JSON.stringify({ ...center, pitch, bearing });
      });
      map.current = shown;
      return () => shown.remove();
    } catch {
      reportUnsupported();
    }
  }, []);

  useEffect(() => {
    const transformStyle = (_: unknown, base: StyleSpecification): StyleSpecification =>
      withLines(base, lines);
    map.current?.setStyle(styleUrl ?? plainStyle(backgroundColor), { transformStyle, diff: false });
  }, [styleUrl, backgroundColor, lines]);

  useEffect(() => void map.current?.jumpTo(camera), [camera]);

  return (
    <>
      <style>{CREDIT_CSS}</style>
      <div ref={container} role="figure" aria-label={label} style={{ position: 'absolute', inset: 0 }} />
    </>
  );
}

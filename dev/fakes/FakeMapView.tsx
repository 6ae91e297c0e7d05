import type { MapViewProps } from '@/platform/types';
import { useTheme } from '@/theme';
import {
  type CSSProperties,
  type PointerEvent,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

import {
  fitRegion,
  getOutlines,
  getPixelOffset,
  getVisibleRegion,
  type Size,
  type Viewport,
} from './mapProjection';

const LIGHT_COLORS = { water: '#BFDDF0', land: '#EDF1E4', county: '#D8DECB', state: '#A9B39A' };
const DARK_COLORS = { water: '#0B1626', land: '#1D2531', county: '#2A3442', state: '#4A5668' };
const MIN_SCALE = 0.02;
const MAX_SCALE = 100;
const REGION_CHANGE_DELAY_MS = 150;
const MAX_TAP_DISTANCE_PX = 4;

const CENTERED_STYLE: CSSProperties = { position: 'absolute', translate: '-50% -50%' };
const MARKER_STYLE: CSSProperties = { ...CENTERED_STYLE, padding: 0, border: 0, background: 'none' };
const USER_DOT_STYLE: CSSProperties = {
  ...CENTERED_STYLE,
  padding: 6,
  border: '3px solid #fff',
  borderRadius: '50%',
  background: '#1A73E8',
  pointerEvents: 'none',
};

function MapCanvas({ size, ...props }: MapViewProps & { size: Size }): ReactElement {
  const { ref, initialRegion, markers, userPosition, onRegionChange, onPress } = props;
  const colors = useTheme().isDark ? DARK_COLORS : LIGHT_COLORS;
  const outlines = getOutlines();
  const [viewport, setViewport] = useState<Viewport>(() => fitRegion(initialRegion, size));
  const dragStart = useRef({ clientX: 0, clientY: 0, viewport });
  const reportRegion = useEffectEvent(() => onRegionChange(getVisibleRegion(viewport, size)));

  useImperativeHandle(ref, () => ({ moveToRegion: (region) => setViewport(fitRegion(region, size)) }));

  // A native map reports its region when a gesture or animation ends.
  useEffect(() => {
    const timer = setTimeout(() => reportRegion(), REGION_CHANGE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [viewport]);

  function zoomBy(factor: number): void {
    setViewport({ ...viewport, scale: Math.min(MAX_SCALE, Math.max(MIN_SCALE, viewport.scale * factor)) });
  }

  function startDrag({ clientX, clientY, currentTarget, pointerId }: PointerEvent): void {
    currentTarget.setPointerCapture(pointerId);
    dragStart.current = { clientX, clientY, viewport };
  }

  function updateDrag({ clientX, clientY, currentTarget, pointerId }: PointerEvent): void {
    if (!currentTarget.hasPointerCapture(pointerId)) return;
    const start = dragStart.current;
    const { x, y, scale } = start.viewport;
    setViewport({
      x: x - (clientX - start.clientX) / scale,
      y: y - (clientY - start.clientY) / scale,
      scale,
    });
  }

  function endDrag({ clientX, clientY }: PointerEvent): void {
    const start = dragStart.current;
    if (Math.hypot(clientX - start.clientX, clientY - start.clientY) <= MAX_TAP_DISTANCE_PX) onPress();
  }

  const width = size.width / viewport.scale;
  const height = size.height / viewport.scale;
  return (
    <div
      style={{ position: 'absolute', inset: 0, overflow: 'clip', background: colors.water }}
      onWheel={(event) => zoomBy(2 ** (-event.deltaY / 300))}
    >
      <svg
        data-testid="map-surface"
        aria-hidden
        {...size}
        viewBox={`${viewport.x - width / 2} ${viewport.y - height / 2} ${width} ${height}`}
        style={{ cursor: 'grab', touchAction: 'none' }}
        onPointerDown={startDrag}
        onPointerMove={updateDrag}
        onPointerUp={endDrag}
        onDoubleClick={() => zoomBy(2)}
      >
        <path d={outlines.land} fill={colors.land} />
        <path d={outlines.counties} fill="none" stroke={colors.county} vectorEffect="non-scaling-stroke" />
        <path d={outlines.states} fill="none" stroke={colors.state} vectorEffect="non-scaling-stroke" />
      </svg>
      {userPosition && <div style={{ ...USER_DOT_STYLE, ...getPixelOffset(userPosition, viewport, size) }} />}
      {markers.map((marker) => (
        <button
          key={marker.key}
          aria-label={marker.accessibilityLabel}
          style={{ ...MARKER_STYLE, width: 'max-content', ...getPixelOffset(marker, viewport, size) }}
          onClick={marker.onPress}
        >
          {marker.content}
        </button>
      ))}
    </div>
  );
}

/** The app's markers over an outline of the United States. Drag to pan; scroll or double-click to zoom. */
export function FakeMapView(props: MapViewProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden tab has no size; the canvas keeps its last one.
        if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
      }}
    >
      {size && <MapCanvas {...props} size={size} />}
    </View>
  );
}

import { useCallback, useMemo, useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import type { RouteMapProps } from '@/types/routeMap';
import type { MapProjection, PlanePoint } from '@/utils/mapProjection';
import { clampValue } from '@/utils/math';

const MAX_SCALE = 16;
/** A drawn line can lead far beyond the fitted route. */
const MIN_DRAWING_SCALE = 1 / 16;

/** Maps a fitted point to the screen: scale first, then translate by `x` and `y`. */
export interface MapCamera extends PlanePoint {
  scale: number;
}

const FITTED_CAMERA: MapCamera = { x: 0, y: 0, scale: 1 };

interface MapCameraControls {
  camera: MapCamera;
  gesture: ComposedGesture;
  /** Multiplies the scale by `factor`, keeping the screen point `focus` fixed. */
  zoomCamera: (factor: number, focus: PlanePoint) => void;
  resetCamera: () => void;
}

export function useMapCamera({
  isInteractive = false,
  drawing,
  fittedLines,
}: RouteMapProps): MapCameraControls {
  const [camera, setCamera] = useState(FITTED_CAMERA);
  const [cameraLines, setCameraLines] = useState(fittedLines);
  if (cameraLines !== fittedLines) {
    setCameraLines(fittedLines);
    setCamera(FITTED_CAMERA);
  }
  const minScale = drawing ? MIN_DRAWING_SCALE : 1;

  const zoomCamera = useCallback(
    (factor: number, focus: PlanePoint) => {
      setCamera((current) => {
        const scale = clampValue(current.scale * factor, minScale, MAX_SCALE);
        const ratio = scale / current.scale;
        return {
          scale,
          x: focus.x - (focus.x - current.x) * ratio,
          y: focus.y - (focus.y - current.y) * ratio,
        };
      });
    },
    [minScale],
  );

  const gesture = useMemo(() => {
    const pan = Gesture.Pan()
      .enabled(isInteractive)
      .runOnJS(true)
      .onChange(({ changeX, changeY }) => {
        setCamera((current) => ({ ...current, x: current.x + changeX, y: current.y + changeY }));
      });
    const pinch = Gesture.Pinch()
      .enabled(isInteractive)
      .runOnJS(true)
      .onChange(({ scaleChange, focalX, focalY }) =>
        zoomCamera(scaleChange, { x: focalX, y: focalY }),
      );
    return Gesture.Simultaneous(pan, pinch);
  }, [isInteractive, zoomCamera]);

  return { camera, gesture, zoomCamera, resetCamera: () => setCamera(FITTED_CAMERA) };
}

/** Returns the projection to the screen, as `camera` shows the fitted `projection`. */
export function applyCamera(projection: MapProjection, { x, y, scale }: MapCamera): MapProjection {
  return {
    projectPoint: (coordinate) => {
      const point = projection.projectPoint(coordinate);
      return { x: point.x * scale + x, y: point.y * scale + y };
    },
    unprojectPoint: (point) =>
      projection.unprojectPoint({ x: (point.x - x) / scale, y: (point.y - y) / scale }),
    metersPerPixel: projection.metersPerPixel / scale,
  };
}

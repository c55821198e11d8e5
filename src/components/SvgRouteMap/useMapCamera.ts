import { useCallback, useMemo, useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import type { PlanePoint } from '@/utils/mapProjection';
import { clampValue } from '@/utils/math';

const MAX_SCALE = 16;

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

export function useMapCamera(isInteractive: boolean): MapCameraControls {
  const [camera, setCamera] = useState(FITTED_CAMERA);

  const zoomCamera = useCallback((factor: number, focus: PlanePoint) => {
    setCamera((current) => {
      const scale = clampValue(current.scale * factor, 1, MAX_SCALE);
      const ratio = scale / current.scale;
      return {
        scale,
        x: focus.x - (focus.x - current.x) * ratio,
        y: focus.y - (focus.y - current.y) * ratio,
      };
    });
  }, []);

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

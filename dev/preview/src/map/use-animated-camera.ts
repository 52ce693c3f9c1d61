import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import type { MoveCamera } from '@/components/map/camera-controller';
import { interpolateCoordinates, type MapCamera } from '@/components/map/map-geometry';

export function useAnimatedCamera(getInitialCamera: () => MapCamera): [MapCamera, MoveCamera] {
  const [camera, setCamera] = useState(getInitialCamera);
  const [animation, setAnimation] = useState<{ target: MapCamera; durationMs: number } | null>(null);
  const getCamera = useEffectEvent(() => camera);

  useEffect(() => {
    if (!animation) return;
    const { target, durationMs } = animation;
    const start = getCamera();
    const startTimeMs = performance.now();
    let frameId = requestAnimationFrame(function drawFrame() {
      const progress = Math.min((performance.now() - startTimeMs) / durationMs, 1);
      const fraction = Math.sin((progress * Math.PI) / 2);
      setCamera({
        center: interpolateCoordinates(start.center, target.center, fraction),
        zoom: start.zoom + (target.zoom - start.zoom) * fraction,
      });
      if (progress < 1) frameId = requestAnimationFrame(drawFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [animation]);

  const moveCamera = useCallback<MoveCamera>((target, durationMs) => {
    setAnimation(durationMs === 0 ? null : { target, durationMs });
    if (durationMs === 0) setCamera(target);
  }, []);

  return [camera, moveCamera];
}

import { useEffect, useRef, useState } from 'react';
import { getCarPose, planCarMotion, type CarMotion, type CarPose } from '@/components/map/car-motion';
import type { CanvasCar } from '@/components/map/map-props';

const FRAME_INTERVAL_MS = 40;

/** The car's pose as it moves to each new fix. With `isAnimated` false, the fix itself. */
export function useCarPose({ lat, lng, heading, positionAt }: CanvasCar, isAnimated: boolean): CarPose {
  const motionRef = useRef<CarMotion | undefined>(undefined);
  const fixPose = { lat, lng, heading: heading ?? 0 };
  const [pose, setPose] = useState<CarPose>(fixPose);

  useEffect(() => {
    if (!isAnimated) return;
    const motion = planCarMotion(motionRef.current, { lat, lng, heading, positionAt }, performance.now());
    motionRef.current = motion;
    if (motion.durationMs === 0) return;
    const intervalId = setInterval(() => {
      const nextPose = getCarPose(motion, performance.now());
      setPose(nextPose);
      if (nextPose === motion.to) clearInterval(intervalId);
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [lat, lng, heading, positionAt, isAnimated]);

  return isAnimated ? pose : fixPose;
}

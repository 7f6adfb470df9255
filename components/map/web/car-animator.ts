import type { Map as MapLibreMap } from 'maplibre-gl';
import { getCarPose, planCarMotion, type CarMotion, type CarPose } from '@/components/map/car-motion';
import { isFleetView } from '@/components/map/map-cars';
import type { CanvasCar } from '@/components/map/map-props';
import { createPointFeature, setFeatures } from './ride-layers';

const WORLD_SIZE_PIXELS = 512;
const MIN_VISIBLE_SHIFT_PIXELS = 0.4;
const MIN_VISIBLE_TURN_DEGREES = 2;
const RIDE_APPEARANCE = { frameIntervalMs: 30, minScale: 0.85, minLabelZoom: 0 };
const FLEET_APPEARANCE = { frameIntervalMs: 80, minScale: 0.45, minLabelZoom: 13 };
/** After a slow frame, as without a GPU, redraws pause so that input gets most of the time. */
const SLOW_FRAME_MS = 100;
const BACKOFF_FACTOR = 6;
const MAX_BACKOFF_MS = 3000;

interface AnimatedCar {
  car: CanvasCar;
  motion: CarMotion;
  drawnPose: CarPose | null;
}

/** Glides every car through one GeoJSON source. A frame is drawn only when it would look different. */
export function createCarAnimator(map: MapLibreMap) {
  const prefersReducedMotion = window.matchMedia('(prefers-reduced-motion: reduce)').matches;
  let carsById = new Map<string, AnimatedCar>();
  let selectedCarId: string | null = null;
  let frameId: number | null = null;
  let drawnAtMs = -Infinity;
  let frameRequestedAtMs = 0;
  let backoffMs = 0;

  const getAppearance = () => (isFleetView(carsById.size) ? FLEET_APPEARANCE : RIDE_APPEARANCE);
  const getPose = (motion: CarMotion, nowMs: number) =>
    prefersReducedMotion ? motion.to : getCarPose(motion, nowMs);

  function hasVisibleChange({ motion, drawnPose }: AnimatedCar, nowMs: number): boolean {
    const pose = getPose(motion, nowMs);
    if (!drawnPose || pose === motion.to) return pose !== drawnPose;
    const pixelsPerDegree = (WORLD_SIZE_PIXELS * 2 ** map.getZoom()) / 360;
    const shiftPixels = Math.hypot(pose.lat - drawnPose.lat, pose.lng - drawnPose.lng) * pixelsPerDegree;
    const turnDegrees = Math.abs(pose.heading - drawnPose.heading);
    return shiftPixels >= MIN_VISIBLE_SHIFT_PIXELS || turnDegrees >= MIN_VISIBLE_TURN_DEGREES;
  }

  function drawCars(nowMs: number): void {
    const { minScale, minLabelZoom } = getAppearance();
    const features = [...carsById.values()].map((animatedCar) => {
      const { id, tone, label } = animatedCar.car;
      const isSelected = id === selectedCarId;
      const pose = getPose(animatedCar.motion, nowMs);
      animatedCar.drawnPose = pose;
      const zoomRules = isSelected ? { minScale: 1, minLabelZoom: 0 } : { minScale, minLabelZoom };
      return createPointFeature(pose, { id, tone, label, isSelected, heading: pose.heading, ...zoomRules });
    });
    setFeatures(map, 'ride-cars', features);
    drawnAtMs = nowMs;
    backoffMs = 0;
  }

  function requestFrame(): number {
    frameRequestedAtMs = performance.now();
    return requestAnimationFrame(runFrame);
  }

  function runFrame(): void {
    const nowMs = performance.now();
    const cars = [...carsById.values()];
    const frameMs = nowMs - frameRequestedAtMs;
    if (frameMs > SLOW_FRAME_MS) backoffMs = Math.min(backoffMs + frameMs * BACKOFF_FACTOR, MAX_BACKOFF_MS);
    const intervalMs = getAppearance().frameIntervalMs + backoffMs;
    // Waiting for the worker keeps a slow device from queueing frames.
    const canDraw = nowMs - drawnAtMs >= intervalMs && map.isSourceLoaded('ride-cars');
    if (canDraw && cars.some((car) => hasVisibleChange(car, nowMs))) drawCars(nowMs);
    const isSettled = cars.every(({ motion, drawnPose }) => drawnPose === motion.to);
    frameId = isSettled ? null : requestFrame();
  }

  return {
    setCars(cars: readonly CanvasCar[], nextSelectedCarId: string | null): void {
      const nowMs = performance.now();
      if (selectedCarId !== nextSelectedCarId || carsById.size === 0) drawnAtMs = -Infinity;
      selectedCarId = nextSelectedCarId;
      carsById = new Map(
        cars.map((car) => {
          const motion = planCarMotion(carsById.get(car.id)?.motion, car, nowMs);
          return [car.id, { car, motion, drawnPose: null }];
        }),
      );
      if (cars.length === 0) drawCars(nowMs);
      frameId ??= requestFrame();
    },

    stop(): void {
      if (frameId !== null) cancelAnimationFrame(frameId);
      frameId = null;
    },
  };
}

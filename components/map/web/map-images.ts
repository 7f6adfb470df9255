import type { Map as MapLibreMap } from 'maplibre-gl';
import { mapColors } from '@/constants/map-colors';
import { fontFamilies } from '@/constants/typography';
import type { CarTone, MapPin } from '@/components/map/map-props';
import { getCarShape, MARKER_SIZE, PIN_SHAPES, type MarkerShape } from '@/components/map/marker-shapes';
import { SKETCH_ICON_SIZE, SKETCH_ICONS } from '@/components/map/sketch/sketch-icons';

const PIXEL_RATIO = 2;
const TAG_FONT = `11px ${fontFamilies.strong}, sans-serif`;
const TAG_HEIGHT = 20;
const TAG_PADDING = 7;

/** Returns a context whose origin is the center of the image. */
function createContext(width: number, height: number): CanvasRenderingContext2D {
  const canvas = document.createElement('canvas');
  canvas.width = width * PIXEL_RATIO;
  canvas.height = height * PIXEL_RATIO;
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('Canvas 2D context is unavailable');
  context.setTransform(PIXEL_RATIO, 0, 0, PIXEL_RATIO, canvas.width / 2, canvas.height / 2);
  context.font = TAG_FONT;
  return context;
}

function drawShape(shape: MarkerShape, size: number): CanvasRenderingContext2D {
  const context = createContext(size, size);
  for (const { path, fill } of shape) {
    context.fillStyle = fill;
    context.fill(new Path2D(path));
  }
  return context;
}

/** Tags are images because an operator's style may not serve the app's font. */
function drawTag(text: string): CanvasRenderingContext2D {
  const width = Math.ceil(createContext(1, 1).measureText(text).width) + 2 * TAG_PADDING;
  const context = createContext(width, TAG_HEIGHT);
  context.fillStyle = mapColors.tag;
  context.roundRect(-width / 2, -TAG_HEIGHT / 2, width, TAG_HEIGHT, TAG_HEIGHT / 2);
  context.fill();
  context.fillStyle = mapColors.tagText;
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.fillText(text, 0, 0.5);
  return context;
}

function drawImage(imageId: string): CanvasRenderingContext2D | null {
  const [prefix, ...nameParts] = imageId.split(':');
  const name = nameParts.join(':');
  if (prefix === 'car') return drawShape(getCarShape(name as CarTone), MARKER_SIZE);
  if (prefix === 'pin') return drawShape(PIN_SHAPES[name as MapPin['kind']], MARKER_SIZE);
  if (prefix === 'sketch') return drawShape(SKETCH_ICONS[name] ?? [], SKETCH_ICON_SIZE);
  return prefix === 'tag' ? drawTag(name) : null;
}

/** Draws each `prefix:name` image when a layer first needs it. */
export function provideMapImages(map: MapLibreMap): void {
  map.on('styleimagemissing', ({ id }: { id: string }) => {
    const context = drawImage(id);
    if (!context) return;
    const pixels = context.getImageData(0, 0, context.canvas.width, context.canvas.height);
    map.addImage(id, pixels, { pixelRatio: PIXEL_RATIO });
  });
}

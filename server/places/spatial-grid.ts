import type { Coordinates } from '@/domain/geometry';

const CELL_DEGREES = 0.05;
const COLUMN_COUNT = 360 / CELL_DEGREES;

export interface SpatialGrid<Item> {
  /** Registers `item` in every cell of the bounding box of `points`. */
  add(item: Item, points: Coordinates[]): void;
  /** The items whose bounding box may contain `point`. */
  listAt(point: Coordinates): Item[];
}

const toCell = (degrees: number) => Math.floor(degrees / CELL_DEGREES);

function listCells(values: number[]): number[] {
  const first = toCell(values.reduce((min, value) => Math.min(min, value)));
  const last = toCell(values.reduce((max, value) => Math.max(max, value)));
  return Array.from({ length: last - first + 1 }, (_, offset) => first + offset);
}

export function createSpatialGrid<Item>(): SpatialGrid<Item> {
  const cells = new Map<number, Item[]>();
  return {
    add(item, points) {
      const columns = listCells(points.map((point) => point.lng));
      for (const row of listCells(points.map((point) => point.lat))) {
        for (const column of columns) {
          const items = cells.get(row * COLUMN_COUNT + column);
          if (items) items.push(item);
          else cells.set(row * COLUMN_COUNT + column, [item]);
        }
      }
    },
    listAt: ({ lat, lng }) => cells.get(toCell(lat) * COLUMN_COUNT + toCell(lng)) ?? [],
  };
}

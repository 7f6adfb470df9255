import type { Coordinates } from '@/domain/geometry';

const SCALE = 1e7;
const UNKNOWN = -(2 ** 31);

/** The coordinates of chosen nodes, in 16 bytes each. A Map would not fit a region's millions in memory. */
export class NodeLocations {
  private ids = new Float64Array(1024);
  private count = 0;
  private coordinates = new Int32Array();

  /** Chooses a node. Must precede `seal`. */
  reserve(id: number): void {
    if (this.count === this.ids.length) {
      const grownIds = new Float64Array(Math.ceil(this.count * 1.5));
      grownIds.set(this.ids);
      this.ids = grownIds;
    }
    this.ids[this.count++] = id;
  }

  seal(): void {
    this.ids = this.ids.subarray(0, this.count).sort();
    this.coordinates = new Int32Array(2 * this.count).fill(UNKNOWN);
  }

  /** Ignores a node that was not reserved. */
  set(id: number, lat: number, lng: number): void {
    const index = this.findIndex(id);
    if (index === -1) return;
    this.coordinates[2 * index] = Math.round(lat * SCALE);
    this.coordinates[2 * index + 1] = Math.round(lng * SCALE);
  }

  get(id: number): Coordinates | undefined {
    const index = this.findIndex(id);
    const lat = this.coordinates[2 * index] ?? UNKNOWN;
    const lng = this.coordinates[2 * index + 1] ?? UNKNOWN;
    return lat === UNKNOWN ? undefined : { lat: lat / SCALE, lng: lng / SCALE };
  }

  private findIndex(id: number): number {
    for (let low = 0, high = this.count - 1; low <= high;) {
      const middle = (low + high) >>> 1;
      const difference = (this.ids[middle] ?? 0) - id;
      if (difference === 0) return middle;
      if (difference < 0) low = middle + 1;
      else high = middle - 1;
    }
    return -1;
  }
}

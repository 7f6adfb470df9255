import regionBorder from './data/region-border.json';
import { createContainmentTest } from './polygon';

// Moscow and Moscow Oblast as one closed ring of [lng, lat] pairs, from Natural Earth (public domain).
const borderRing = (regionBorder as [number, number][]).map(([lng, lat]) => ({ lat, lng }));

export const isInServiceArea = createContainmentTest([borderRing]);

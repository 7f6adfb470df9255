export const map = { title: 'Map', updating: 'updating', recenter: 'Recenter the map' };

import type { IconName } from '@/components/core/Icon';

const ICON_PATTERNS: [RegExp, IconName][] = [
  [/^(дом|домой|дача|home)$/i, 'home'],
  [/офис|работа|office|work/i, 'briefcase'],
  [/школа|садик|детский сад|school|kindergarten/i, 'happy'],
  [/аэропорт|airport/i, 'airplane'],
];

export function getFavoriteIcon(label: string): IconName {
  return ICON_PATTERNS.find(([pattern]) => pattern.test(label))?.[1] ?? 'star';
}

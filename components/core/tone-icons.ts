import type { Tone } from '@/constants/theme';
import type { IconName } from './Icon';

export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  info: 'information-circle',
  gold: 'sparkles',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

import type { IconName } from '@/components/core/Icon';
import type { WishCode } from '@/domain/enums';

export const WISH_ICONS: Record<WishCode, IconName> = {
  child_seat: 'happy',
  nanny: 'heart',
  pet: 'paw',
  luggage: 'briefcase',
  elderly_help: 'accessibility',
  sign_meet: 'easel',
  preferred_driver: 'ribbon',
  silent: 'volume-mute',
};

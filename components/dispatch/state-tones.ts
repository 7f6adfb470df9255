import type { Tone } from '@/constants/theme';
import type { OrderState, TripState } from '@/domain/enums';

export const STATE_TONES: Record<OrderState | TripState, Tone> = {
  new: 'info',
  needs_dispatch: 'warning',
  confirmed: 'info',
  in_progress: 'success',
  completed: 'neutral',
  searching: 'gold',
  assigned: 'info',
  en_route: 'success',
  arrived: 'success',
  on_trip: 'success',
  done: 'neutral',
  cancelled: 'neutral',
};

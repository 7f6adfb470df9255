import type { ServiceClass } from '@/domain/enums';

/** Gradient stops from the roof to the sill: roof, shoulder, door and sill. */
export const carPaints: Record<ServiceClass, readonly [string, string, string, string]> = {
  comfort_plus: ['#FFFFFF', '#EEF1F7', '#BCC4D4', '#7D879D'],
  minivan: ['#B4BDCE', '#8B96AB', '#596379', '#2F3646'],
  business: ['#9DB0DC', '#5B71A6', '#2E3D66', '#182038'],
  vip: ['#6B6572', '#5A5563', '#37343F', '#1A1920'],
  delivery: ['#7DB0FF', '#3583FF', '#0C58DB', '#08348A'],
};

export const carColors = {
  twoToneTop: '#FFF1C7',
  twoToneBottom: '#C6A45C',
  glassTop: '#33425F',
  glassBottom: '#0A0E17',
  chrome: '#DDE3EF',
  alloy: '#98A2B6',
  plastic: '#151922',
  tire: '#1B1E26',
  tireEdge: '#363B48',
  shadow: '#03050A',
  highlight: '#FFFFFF',
  headlight: '#EAF4FF',
  taillight: '#FF4545',
} as const;

export const plateColors = {
  standard: '#F7F8FA',
  taxi: '#FFD21F',
  ink: '#101114',
  flagStripes: ['#FFFFFF', '#0039A6', '#D52B1E'],
} as const;

export const colors = {
  page: '#0F131C',
  /** Opaque counterpart of `card`, for content drawn over a map or a scroll. */
  panel: '#191C25',
  /** Opaque counterpart of `control`, for sheets, dialogs and toasts. */
  sheet: '#22262E',
  card: 'rgba(255, 255, 255, 0.04)',
  control: 'rgba(255, 255, 255, 0.08)',
  line: 'rgba(255, 255, 255, 0.08)',
  lineStrong: 'rgba(255, 255, 255, 0.12)',
  /** Outline of an unchecked control; 3:1 against every surface. */
  lineControl: 'rgba(255, 255, 255, 0.4)',
  backdrop: 'rgba(5, 7, 12, 0.72)',
  transparent: 'transparent',

  ink: '#F1F3FA',
  inkSecondary: '#C2C6D8',
  inkMuted: '#A3A8BA',

  cobalt: '#0066FF',
  onCobalt: '#FFFFFF',
  link: '#B3C5FF',
  gold: '#FFE399',
  onGold: '#241A00',
  mint: '#00E297',
  amber: '#FFC078',
  danger: '#FFB4AB',
} as const;

/** Text, fill and outline of an element that is tinted by its meaning. */
export const tones = {
  neutral: { ink: colors.inkSecondary, fill: colors.control, line: colors.lineStrong },
  info: { ink: colors.link, fill: 'rgba(0, 102, 255, 0.14)', line: 'rgba(77, 141, 255, 0.36)' },
  gold: { ink: colors.gold, fill: 'rgba(255, 227, 153, 0.09)', line: 'rgba(255, 227, 153, 0.36)' },
  success: { ink: colors.mint, fill: 'rgba(0, 226, 151, 0.1)', line: 'rgba(0, 226, 151, 0.3)' },
  warning: { ink: colors.amber, fill: 'rgba(255, 160, 60, 0.11)', line: 'rgba(255, 160, 60, 0.34)' },
  danger: { ink: colors.danger, fill: 'rgba(255, 84, 73, 0.12)', line: 'rgba(255, 120, 110, 0.36)' },
} as const;
export type Tone = keyof typeof tones;

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { sm: 8, md: 16, lg: 24, xl: 32, pill: 999 } as const;

export const layout = {
  margin: 20,
  touchTarget: 44,
  controlHeight: 52,
  headerHeight: 68,
  columnWidth: 560,
  /** Window width from which a sheet is a centered panel. */
  wideBreakpoint: 768,
} as const;

/** Values for the `boxShadow` style. */
export const shadows = {
  floating: '0 12px 32px rgba(0, 0, 0, 0.45)',
  action: '0 6px 20px rgba(0, 102, 255, 0.3)',
} as const;

export const durations = { normal: 240, pulse: 900 } as const;

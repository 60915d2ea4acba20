export const LIGHT_COLORS = {
  background: '#F7F5EF',
  surface: '#FFFFFF',
  surfaceMuted: '#EEEBE2',
  surfaceRaised: '#FFFFFF',
  border: '#E4E0D5',
  text: '#1C1B18',
  textSecondary: '#656157',
  accent: '#1D5C49',
  onAccent: '#FFFFFF',
  accentMuted: '#E0EEE7',
  warning: '#8F5400',
  warningMuted: '#FCEBCB',
  danger: '#B3261E',
  dangerMuted: '#FBE4E1',
  highlight: '#F9E9A8',
  switchTrack: '#C9C4B6',
  switchThumb: '#FFFFFF',
  backdrop: 'rgba(20, 19, 16, 0.48)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#111210',
  surface: '#1C1E1B',
  surfaceMuted: '#282B27',
  surfaceRaised: '#454942',
  border: '#2F322D',
  text: '#F0EDE5',
  textSecondary: '#A5A297',
  accent: '#83D2B2',
  onAccent: '#0A251C',
  accentMuted: '#1B332A',
  warning: '#F2B85A',
  warningMuted: '#3A2B10',
  danger: '#F2938B',
  dangerMuted: '#3D1B18',
  highlight: '#4D4313',
  switchTrack: '#3E423C',
  switchThumb: '#C8C5BB',
  backdrop: 'rgba(0, 0, 0, 0.66)',
};

/** The same in both themes. */
export const COVER_COLORS = ['#24574A', '#8A3B2E', '#2F4A73', '#946A1C', '#5B3F6B', '#3F4A4F'];
export const COVER_TEXT_COLOR = '#FFFFFF';

export type Tone = 'neutral' | 'accent' | 'warning' | 'danger';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  accent: { foreground: 'accent', background: 'accentMuted' },
  warning: { foreground: 'warning', background: 'warningMuted' },
  danger: { foreground: 'danger', background: 'dangerMuted' },
};

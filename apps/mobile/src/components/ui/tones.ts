import type { ColorToken } from '@/theme';

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'error';

export const TONES: Record<Tone, { className: string; color: ColorToken }> = {
  neutral: { className: 'bg-surface-muted', color: 'textMuted' },
  info: { className: 'bg-primary-surface', color: 'primary' },
  success: { className: 'bg-success-surface', color: 'success' },
  warning: { className: 'bg-warning-surface', color: 'warning' },
  error: { className: 'bg-error-surface', color: 'error' },
};

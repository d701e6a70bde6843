import type { AssetStatus, Priority, ReportStatus } from '@waterops/domain';

export type Tone =
  'brand' | 'neutral' | 'success' | 'danger' | 'info' | 'warning';

interface Shades {
  /** Solid fills: buttons, markers and dots. */
  base: string;
  /** Text and icons on `base`. */
  onBase: string;
  tint: string;
  /** Text and icons on `tint`, a card or the page. */
  ink: string;
}

export interface Theme {
  isDark: boolean;
  colors: {
    page: string;
    surface: string;
    rule: string;
    /** The edge of an input, which must be seen in sunlight. */
    outline: string;
    text: string;
    muted: string;
    scrim: string;
    /** Zones on the map, in a hue that no status has. */
    zone: string;
  };
  tones: Record<Tone, Shades>;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: {
    page: '#f9fafb',
    surface: '#ffffff',
    rule: '#e6e6e6',
    outline: '#858d9a',
    text: '#1f2937',
    muted: '#6b7280',
    scrim: 'rgba(0, 0, 0, 0.5)',
    zone: '#6d3fb5',
  },
  tones: {
    brand: {
      base: '#0e5a6b',
      onBase: '#ffffff',
      tint: '#e3f1f4',
      ink: '#0b4a58',
    },
    neutral: {
      base: '#6b7280',
      onBase: '#ffffff',
      tint: '#eef0f3',
      ink: '#414b5a',
    },
    success: {
      base: '#15803d',
      onBase: '#ffffff',
      tint: '#dcfce7',
      ink: '#14532d',
    },
    danger: {
      base: '#c81e1e',
      onBase: '#ffffff',
      tint: '#fee7e7',
      ink: '#9b1c1c',
    },
    info: {
      base: '#2563eb',
      onBase: '#ffffff',
      tint: '#dbeafe',
      ink: '#1e40af',
    },
    warning: {
      base: '#f59e0b',
      onBase: '#1f2937',
      tint: '#fef3c7',
      ink: '#853a0d',
    },
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    page: '#0d1417',
    surface: '#172126',
    rule: '#2b383f',
    outline: '#6c7d86',
    text: '#e8eef0',
    muted: '#9fadb5',
    scrim: 'rgba(0, 0, 0, 0.7)',
    zone: '#c4aef5',
  },
  tones: {
    brand: {
      base: '#5cbdd1',
      onBase: '#06232a',
      tint: '#12363f',
      ink: '#93d8e6',
    },
    neutral: {
      base: '#97a3ad',
      onBase: '#0d1417',
      tint: '#263238',
      ink: '#c9d3d8',
    },
    success: {
      base: '#3fc573',
      onBase: '#052e16',
      tint: '#133523',
      ink: '#8ce5ad',
    },
    danger: {
      base: '#f56b6b',
      onBase: '#300707',
      tint: '#421c1e',
      ink: '#fcb0b0',
    },
    info: {
      base: '#60a5fa',
      onBase: '#0a1c3d',
      tint: '#182c4d',
      ink: '#a8cdfd',
    },
    warning: {
      base: '#fbbf24',
      onBase: '#2e1d02',
      tint: '#3a2d10',
      ink: '#fcd977',
    },
  },
};

export const statusTones: Record<AssetStatus, Tone> = {
  open: 'success',
  closed: 'danger',
  running: 'info',
  stopped: 'neutral',
  unknown: 'neutral',
};

export const priorityTones: Record<Priority, Tone> = {
  low: 'neutral',
  medium: 'info',
  high: 'warning',
  urgent: 'danger',
};

export const reportStatusTones: Record<ReportStatus, Tone> = {
  new: 'brand',
  assigned: 'info',
  in_progress: 'warning',
  resolved: 'success',
  closed: 'neutral',
};

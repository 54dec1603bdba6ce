const light = {
  canvas: '#f8fafc',
  panel: '#ffffff',
  well: '#f1f5f9',
  edge: '#d8e6fb',
  rule: '#eef2f7',
  fieldEdge: '#8492a6',
  ink: '#0f172a',
  inkSoft: '#475569',
  inkFaint: '#5f6f86',
  accent: '#2563eb',
  accentFill: '#2563eb',
  accentWash: '#eff6ff',
  danger: '#b91c1c',
  dangerWash: '#fef2f2',
  dangerEdge: '#fca5a5',
  dangerFill: '#dc2626',
  caution: '#92400e',
  cautionWash: '#fef3c7',
  good: '#047857',
  goodWash: '#ecfdf5',
  goodFill: '#047857',
  onFill: '#ffffff',
  onFillSoft: '#eff6ff',
  disabledFill: '#dbe3ee',
  scrim: 'rgba(15, 23, 42, 0.45)',
  backdropMiddle: '#dbeafe',
  backdropLink: '#1d4ed8',
};

export type Tone = keyof typeof light;
export type Palette = Record<Tone, string> & { dark: boolean };

export const dayPalette: Palette = { ...light, dark: false };

export const nightPalette: Palette = {
  ...light,
  dark: true,
  canvas: '#0f172a',
  panel: '#1e293b',
  well: '#334155',
  edge: '#334155',
  rule: '#334155',
  fieldEdge: '#71829b',
  ink: '#f1f5f9',
  inkSoft: '#cbd5e1',
  inkFaint: '#a3b1c6',
  accent: '#7db4fb',
  accentWash: '#1e3360',
  danger: '#fca5a5',
  dangerWash: '#451a24',
  dangerEdge: '#7f2d3a',
  caution: '#fcd34d',
  cautionWash: '#422d10',
  good: '#6ee7b7',
  goodWash: '#0b3b32',
  disabledFill: '#334155',
  scrim: 'rgba(2, 6, 23, 0.6)',
  backdropMiddle: '#0b1f4a',
  backdropLink: '#7db4fb',
};

/** Marks that keep their colour in both themes. */
export const channelColors = { external_chat: '#047857', sms: '#0369a1', email: '#475569', web: '#7c3aed' };
export const statusColors = { open: '#10b981', pending: '#f59e0b', closed: '#8492a6' };
/** From top to bottom, behind a call. */
export const callBackdrop = ['#0f2744', '#07101c'] as const;

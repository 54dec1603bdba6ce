import { Platform, type TextStyle } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const radius = {
  field: 12,
  option: 14,
  toast: 16,
  card: 18,
  sheet: 24,
  dialog: 28,
  round: 999,
} as const;

/** The least width and height of anything that can be tapped. */
export const TOUCH = 44;
/** The width of the app in a wide window. */
export const COLUMN_WIDTH = 480;

export const shadow = {
  soft: '0 1px 3px rgba(15, 23, 42, 0.07)',
  raised: '0 6px 20px rgba(15, 23, 42, 0.12)',
};

export const fontFamily = Platform.OS === 'web' ? 'Inter, system-ui, sans-serif' : 'Inter';

export const typeScale = {
  display: { fontSize: 28, lineHeight: 36, fontWeight: 600, letterSpacing: -0.4 },
  title: { fontSize: 24, lineHeight: 30, fontWeight: 800, letterSpacing: -0.4 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: 800 },
  subheading: { fontSize: 16, lineHeight: 22, fontWeight: 700 },
  input: { fontSize: 16, lineHeight: 22, fontWeight: 400 },
  name: { fontSize: 15, lineHeight: 21, fontWeight: 600 },
  body: { fontSize: 15, lineHeight: 21, fontWeight: 400 },
  control: { fontSize: 14, lineHeight: 20, fontWeight: 600 },
  hint: { fontSize: 14, lineHeight: 20, fontWeight: 400 },
  preview: { fontSize: 13, lineHeight: 18, fontWeight: 400 },
  label: { fontSize: 12, lineHeight: 17, fontWeight: 700 },
  caption: { fontSize: 12, lineHeight: 17, fontWeight: 400 },
  micro: { fontSize: 11, lineHeight: 15, fontWeight: 400 },
} as const satisfies Record<string, TextStyle>;

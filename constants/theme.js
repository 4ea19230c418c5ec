// The palette, type scale and sizes that LOOK.md describes.
const BRAND_COLORS = {
  navy: '#0A2A5E',
  onNavy: '#FFFFFF',
  navyPressed: '#FFFFFF29',
  scannerMark: '#FFD60A',
  cameraBackground: '#000000',
  cameraControl: '#000000B3',
  onCamera: '#FFFFFF',
};

export const PALETTES = {
  light: {
    ...BRAND_COLORS,
    page: '#F9F9F9',
    card: '#FFFFFF',
    field: '#F2F2F7',
    text: '#000000',
    secondaryText: '#666666',
    hairline: '#E0E0E0',
    accent: '#0066D6',
    onAccent: '#FFFFFF',
    good: '#1B7A36',
    caution: '#A15500',
    danger: '#C9251C',
    backdrop: '#00000066',
    tintAlpha: '14',
  },
  dark: {
    ...BRAND_COLORS,
    page: '#000000',
    card: '#1C1C1E',
    field: '#2C2C2E',
    text: '#FFFFFF',
    secondaryText: '#98989D',
    hairline: '#38383A',
    accent: '#409CFF',
    onAccent: '#000000',
    good: '#30D158',
    caution: '#FF9F0A',
    danger: '#FF6961',
    backdrop: '#000000B3',
    tintAlpha: '2B',
  },
};

export const TYPE_SCALE = {
  tabTitle: { fontSize: 32, lineHeight: 40, fontWeight: '700' },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  header: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  label: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  note: { fontSize: 14, lineHeight: 20 },
  chip: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  section: { fontSize: 14, lineHeight: 20, fontWeight: '700', textTransform: 'uppercase' },
  caption: { fontSize: 13, lineHeight: 18 },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  secret: { fontSize: 21, lineHeight: 28 },
  code: { fontSize: 26, lineHeight: 32, fontWeight: '600' },
};

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { tile: 10, control: 12, row: 14, card: 16, chip: 20, sheet: 30 };
export const SIZE = { tile: 36, touchTarget: 44, search: 48, control: 52 };
export const CARD_SHADOW = '0 1px 3px rgba(0, 0, 0, 0.08)';
export const FLOATING_SHADOW = '0 4px 12px rgba(0, 0, 0, 0.22)';
export const DISABLED_OPACITY = 0.4;

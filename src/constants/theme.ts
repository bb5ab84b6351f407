export const COLORS = {
  background: '#000000',
  surface: '#111111',
  raised: '#1A1A1A',
  control: '#262626',
  border: '#222222',
  outline: '#333333',
  primary: '#FFFFFF',
  secondary: '#B3B3B3',
  muted: '#8F8F8F',
  error: '#FF5A52',
  warning: '#F59E0B',
  success: '#34D399',
} as const;

export const FORMAT_COLORS = {
  video_script: '#FF7A70',
  pro_post: '#6AA6FF',
  thread: '#2DD4BF',
  carousel: '#C792FF',
  newsletter: '#FBBF24',
  blog_outline: '#A3E635',
} as const;

/** One family per weight, because `fontWeight` does not select a font file. */
export const FONT_FAMILIES = {
  regular: 'Archivo_400Regular',
  medium: 'Archivo_500Medium',
  semibold: 'Archivo_600SemiBold',
  bold: 'Archivo_700Bold',
} as const;

export const TYPOGRAPHY = {
  title: { fontSize: 28, lineHeight: 34, fontFamily: FONT_FAMILIES.bold },
  lead: { fontSize: 18, lineHeight: 25, fontFamily: FONT_FAMILIES.semibold },
  heading: { fontSize: 16, lineHeight: 22, fontFamily: FONT_FAMILIES.semibold },
  reading: { fontSize: 16, lineHeight: 23, fontFamily: FONT_FAMILIES.regular },
  body: { fontSize: 15, lineHeight: 22, fontFamily: FONT_FAMILIES.regular },
  label: { fontSize: 14, lineHeight: 20, fontFamily: FONT_FAMILIES.medium },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: FONT_FAMILIES.medium },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontFamily: FONT_FAMILIES.bold,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const;

export const RADII = { sm: 8, md: 12, lg: 16, xl: 22, full: 9999 } as const;

/** Returns the six-digit hexadecimal `color` with an alpha channel of `opacity` (0 to 1). */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${color}${alpha.toString(16).padStart(2, '0')}`;
}

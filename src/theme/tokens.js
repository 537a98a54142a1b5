export const spacing = { xs: 4, sm: 8, md: 12, card: 14, lg: 16, xl: 24 };
export const radii = { input: 10, button: 12, card: 14, sheet: 20, pill: 999 };
export const sizes = { touchTarget: 48, control: 52 };

// Font files are named by PostScript name, so one fontFamily works on both systems without fontWeight.
export const typography = {
  hero: { fontFamily: 'Barlow-Bold', fontSize: 38, lineHeight: 44 },
  display: { fontFamily: 'Barlow-Bold', fontSize: 28, lineHeight: 32 },
  reading: { fontFamily: 'Barlow-SemiBold', fontSize: 32, lineHeight: 36 },
  title: { fontFamily: 'Barlow-SemiBold', fontSize: 20, lineHeight: 24 },
  section: { fontFamily: 'Barlow-SemiBold', fontSize: 17, lineHeight: 22 },
  input: { fontFamily: 'Inter-Regular', fontSize: 16, lineHeight: 22 },
  button: { fontFamily: 'Inter-SemiBold', fontSize: 16, lineHeight: 22 },
  body: { fontFamily: 'Inter-Regular', fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: 'Inter-SemiBold', fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: 'Inter-Regular', fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: 'Inter-SemiBold', fontSize: 13, lineHeight: 18 },
};

/** Caps text scaling in the header and tab bar, which do not scroll and would crowd out the content. */
export const MAX_CHROME_FONT_SCALE = 1.3;

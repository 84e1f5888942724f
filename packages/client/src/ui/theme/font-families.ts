/** One family for each weight: Android does not select a loaded font by `fontWeight`. */
export const fontFamilies = {
  regular: 'Figtree_400Regular',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
} as const;

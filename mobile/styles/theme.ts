import { StyleSheet, useColorScheme } from 'react-native';

import { dark, light, type Palette, space } from './tokens';

export const usePalette = (): Palette =>
  useColorScheme() === 'dark' ? dark : light;

/** Builds a style sheet for each palette, and gives the hook that picks one. */
export function themed<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  build: (palette: Palette) => Sheet
): () => Sheet {
  const inLight = StyleSheet.create(build(light));
  const inDark = StyleSheet.create(build(dark));
  return function useStyles() {
    return usePalette() === dark ? inDark : inLight;
  };
}

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  rowTop: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  wrap: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.xs,
  },
  tight: { gap: space.xs },
  stack: { gap: space.sm },
  loose: { gap: space.md },
  centred: { alignItems: 'center', justifyContent: 'center' },
  centredText: { textAlign: 'center' },
});

import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { create } from 'zustand';
import { dayPalette, nightPalette, type Palette } from './palette';

export interface AppearanceChoice {
  scheme: 'system' | 'light' | 'dark';
  avatars: 'faces' | 'initials';
}

export const useAppearance = create<AppearanceChoice>(() => ({ scheme: 'system', avatars: 'faces' }));

export function changeAppearance(change: Partial<AppearanceChoice>): void {
  useAppearance.setState(change);
}

export function useChosenPalette(): Palette {
  const chosen = useAppearance((appearance) => appearance.scheme);
  const system = useColorScheme();
  return (chosen === 'system' ? system : chosen) === 'dark' ? nightPalette : dayPalette;
}

export const PaletteContext = createContext(dayPalette);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

/** Makes a hook for styles that depend on the theme. They are built once for each theme, not for each component. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (palette: Palette) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const built = new Map<Palette, Styles>();
  return function useStyles(): Styles {
    const palette = usePalette();
    const styles = built.get(palette) ?? StyleSheet.create<Styles>(describe(palette));
    built.set(palette, styles);
    return styles;
  };
}

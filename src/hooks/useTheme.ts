import {createContext, useContext} from 'react';

import {
  palettes,
  type Colors,
  type ColorScheme,
  type Layer,
} from '../constants/colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');
export const LayerContext = createContext<Layer>('background');

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
}

/** Returns the colors for the current scheme and the enclosing layer. */
export function useTheme(): Theme {
  const scheme = useContext(ColorSchemeContext);
  const layer = useContext(LayerContext);
  return {scheme, colors: palettes[scheme][layer]};
}

import type {CartesianChartTheme} from 'react-native-chart-kit/v2';
import {textVariants} from '../../constants/typography';
import {useTheme} from '../../hooks/useTheme';

export function useChartTheme(): CartesianChartTheme {
  const {colors} = useTheme();
  return {
    background: colors.surface,
    plotBackground: colors.surface,
    grid: colors.border,
    axis: colors.border,
    text: colors.text,
    mutedText: colors.textMuted,
    typography: {
      fontFamily: textVariants.caption.fontFamily,
      axisLabelSize: textVariants.label.fontSize,
    },
  };
}

import { THEMES } from '../../constants/colors';

const { colors, ratingColors } = THEMES.light;

/** The mark is the app icon, so it keeps these colours in the dark theme. */
export const BRAND_COLORS = {
  background: colors.primary,
  branch: colors.primaryContainer,
  leaf: colors.primaryOutline,
  catkin: ratingColors.medium.container,
};

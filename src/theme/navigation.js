import { DarkTheme } from '@react-navigation/native';
import { colours, fonts } from '.';

const regular = { fontFamily: fonts.regular, fontWeight: 'normal' };

export const NAVIGATION_THEME = {
  dark: true,
  colors: {
    ...DarkTheme.colors,
    primary: colours.cream,
    text: colours.cream,
    background: colours.page,
    card: colours.card,
    border: colours.edge,
  },
  fonts: { regular, medium: regular, bold: regular, heavy: regular },
};

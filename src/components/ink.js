import { StyleSheet } from 'react-native';
import { colours } from '../theme';

// Registered, because a browser works out any other style afresh each time that it is drawn.
const INKS = StyleSheet.create(Object.fromEntries(Object.values(colours).map((color) => [color, { color }])));

/** The style of text in this colour. */
export const inkOf = (colour) => INKS[colour] ?? { color: colour };

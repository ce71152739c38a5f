import Ionicons from '@expo/vector-icons/Ionicons';
import { colours } from '../theme';

const Icon = ({ name, size = 20, colour = colours.cream }) => (
  <Ionicons name={name} size={size} color={colour} aria-hidden />
);

export default Icon;

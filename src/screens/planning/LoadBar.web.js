import { colours } from '../../theme';

const FAINTER = '73';

// One element where a phone has three views, because a desk draws seventy of these at each change of week.
const LoadBar = ({ work, travel, colour }) => {
  const stops = `${colour} ${work}%, ${colour}${FAINTER} 0 ${work + travel}%, ${colours.edge} 0`;
  return <div style={{ height: 4, borderRadius: 2, backgroundImage: `linear-gradient(to right, ${stops})` }} />;
};

export default LoadBar;

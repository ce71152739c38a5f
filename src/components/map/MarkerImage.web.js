import { addressOfSvg } from './svg-address';

/** One element, however many shapes the picture has. */
const MarkerImage = ({ svg, size }) => <img src={addressOfSvg(svg)} alt="" width={size} height={size} />;

export default MarkerImage;

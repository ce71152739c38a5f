import { SvgXml } from 'react-native-svg';

const MarkerImage = ({ svg, size, style }) => <SvgXml xml={svg} width={size} height={size} style={style} aria-hidden />;

export default MarkerImage;

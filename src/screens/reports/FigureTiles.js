import { changeOf, formatFigure, REPORT_FIGURES } from '@field-service/rules';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touch from '../../components/Touch';
import { colours, radii, sizes, space, surfaces } from '../../theme';
import { useShownFigures } from './useShownFigures';

const Tile = ({ figure, report, isLarge, style, onOpen }) => {
  const { label, better } = REPORT_FIGURES[figure];
  const value = formatFigure(figure, report[figure]);
  const { text, direction } = changeOf(figure, report);
  const verdict = better && direction && (direction === better ? colours.completed : colours.warning);
  return (
    <Touch
      label={`${label}: ${value}`}
      accessibilityHint={text}
      style={[styles.tile, isLarge && styles.large, style]}
      onPress={() => onOpen(figure)}
    >
      <Text kind={isLarge ? 'secondary' : 'caption'} colour={colours.secondary}>
        {label}
      </Text>
      <Text kind={isLarge ? 'figure' : 'title'} colour={figure === 'overdue' && report.overdue > 0 && colours.danger}>
        {value}
      </Text>
      <Text kind="caption" colour={verdict}>
        {text}
      </Text>
    </Touch>
  );
};

/** A report's figures with their changes: in two rows where the page `isWide`, and otherwise in as many as it takes. */
const FigureTiles = (props) => {
  const figures = useShownFigures(props.report);
  const size = props.isWide && { flexBasis: `${Math.floor(180 / figures.length)}%` };
  const [isLarge, setIsLarge] = useState(props.isWide);
  return (
    <Row wrap style={styles.tiles} onLayout={({ nativeEvent }) => setIsLarge(nativeEvent.layout.width >= sizes.desk)}>
      {figures.map((figure) => (
        <Tile key={figure} figure={figure} isLarge={isLarge} style={size} {...props} />
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  large: { padding: space.gutter },
  tile: {
    ...surfaces.card,
    flexGrow: 1,
    flexBasis: '40%',
    gap: 2,
    padding: space.gap,
    borderRadius: radii.tile,
    borderColor: colours.controlEdge,
  },
});

export default FigureTiles;

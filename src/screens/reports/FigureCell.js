import { formatFigure, REPORT_FIGURES } from '@field-service/rules';
import CellButton from '../../components/table/CellButton';
import { colours } from '../../theme';

export const figureWords = (user, figure) => `${REPORT_FIGURES[figure].heading}: ${formatFigure(figure, user[figure])}`;

const colourOf = (figure, value) => {
  if (figure === 'onTimeShare' ? value === null : !value) return colours.meta;
  return figure === 'overdue' ? colours.danger : undefined;
};

/** One person's figure, which opens the records behind it. */
const FigureCell = ({ user, figure, numeric, onOpen }) => (
  <CellButton
    title={formatFigure(figure, user[figure])}
    label={`${user.name}, ${figureWords(user, figure)}`}
    colour={colourOf(figure, user[figure])}
    numeric={numeric}
    onPress={() => onOpen(figure, user.userId)}
  />
);

export default FigureCell;

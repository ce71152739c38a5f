import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import { colours } from '../../../theme';

/** Something that the file leaves open, with a button for each answer. */
const Question = ({ question: { choice, message, options }, onChoose }) => (
  <>
    <Notice colour={colours.warning}>{message}</Notice>
    {options.map(({ value, title }) => (
      <Button key={value} title={title} look="secondary" onPress={() => onChoose(choice, value)} />
    ))}
  </>
);

export default Question;

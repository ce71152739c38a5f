import { DEFAULT_SEVERITY, LIMITS } from '@field-service/rules';
import { Keyboard, Platform } from 'react-native';
import Text from '../../components/Text';
import { useOperation } from '../../hooks/useOperation';
import SeverityField, { SEEN_BY_ALL } from '../defects/SeverityField';
import AnswerBox from './AnswerBox';
import AnswerButtons, { VERDICTS } from './AnswerButtons';
import { draftKeyOf, inTurn, problemWith, saveAnswer, saveTyped } from './answering';

// An iPhone's decimal pad has no minus sign, in the app or in its browser.
const SIGNED_KEYBOARD = Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric', default: 'default' });

/** The ways to answer one check, and to say more about a failure. */
const AnswerControls = ({ taskId, taskTitle, checklistId, check, answer }) => {
  const { run } = useOperation();
  const { label, kind } = check;
  const subject = { taskId, checklistId, check };
  const save = (change) => {
    Keyboard.dismiss();
    inTurn(() => saveAnswer(run, subject, change));
  };
  const boxFor = (part) => ({
    draftKey: draftKeyOf(taskId, check.id, part),
    draftTitle: `${taskTitle}: ${label}`,
    saved: String(answer?.[part] ?? ''),
    maxLength: LIMITS.note,
    onSave: () => inTurn(() => saveTyped(run, subject)),
  });
  const choices = kind === 'pass_fail' ? VERDICTS : check.options?.map((value) => ({ value, title: value }));

  return (
    <>
      {choices && (
        <AnswerButtons label={label} choices={choices} chosen={answer?.value} onChoose={(value) => save({ value })} />
      )}
      {kind === 'number' && (
        <AnswerBox
          {...boxFor('value')}
          label={label}
          unit={check.unit}
          keyboardType={check.min >= 0 ? 'decimal-pad' : SIGNED_KEYBOARD}
          returnKeyType="done"
          problemWith={(text) => problemWith(check, text)}
        />
      )}
      {kind === 'text' && <AnswerBox {...boxFor('value')} label={label} multiline />}
      {answer?.failed && (
        <>
          <Text kind="secondary">{`This reports a defect. ${SEEN_BY_ALL}`}</Text>
          <AnswerBox {...boxFor('remark')} label={`What is wrong: ${label}`} placeholder="What is wrong?" multiline />
          <SeverityField value={answer.severity ?? DEFAULT_SEVERITY} onChange={(severity) => save({ severity })} />
        </>
      )}
    </>
  );
};

export default AnswerControls;

import { answerText, limitsText } from '@field-service/rules';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Fact from '../../components/Fact';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useZone } from '../../hooks/useLocal';
import { colours, space } from '../../theme';
import { formatDate } from '../../utils/format';
import Photos from '../photos/Photos';
import AnswerControls from './AnswerControls';

const colourOf = (answer, isMissed) => {
  if (answer) return answer.failed ? colours.danger : colours.completed;
  return isMissed ? colours.warning : colours.controlEdge;
};

const EarlierReadings = ({ readings }) => {
  const zone = useZone();
  const words = readings.map((one) => `${answerText(one)} (${formatDate(one.answeredAt, zone)})`);
  return <Fact icon="time-outline">{`Earlier here: ${words.join(', ')}`}</Fact>;
};

/** One check with its answer and photos. `isMissed` marks one that has held up a completion. */
const CheckCard = ({ mayAnswer, isMissed, earlierReadings, ...subject }) => {
  const { taskId, checklistId, check, answer } = subject;
  const [isAddingPhoto, setAddingPhoto] = useState(false);
  const wantsPhoto = isAddingPhoto || check.kind === 'photo' || Boolean(answer?.failed);
  const hints = [!check.required && 'Optional', limitsText(check) && `Should be ${limitsText(check)}`].filter(Boolean);
  const earlier = earlierReadings.filter(({ checkId }) => checkId === check.id);

  return (
    <Card stripe={colourOf(answer, isMissed)}>
      <Row>
        <View style={styles.words}>
          <Text kind="strong">{check.label}</Text>
          {hints.length > 0 && <Text kind="caption">{hints.join(' · ')}</Text>}
        </View>
        {isMissed && <Badge title="Required" colour={colours.warning} />}
        {answer?.failed && check.kind === 'number' && <Badge title="Out of limits" colour={colours.danger} />}
        {mayAnswer && !wantsPhoto && (
          <Button
            title={`Add photo: ${check.label}`}
            icon="camera-outline"
            iconOnly
            look="link"
            style={styles.camera}
            onPress={() => setAddingPhoto(true)}
          />
        )}
      </Row>
      {mayAnswer ? (
        <AnswerControls {...subject} />
      ) : (
        <Text selectable colour={answer ? answer.failed && colours.danger : colours.meta}>
          {answer ? [answerText(answer), answer.remark].filter(Boolean).join('. ') : 'Not answered'}
        </Text>
      )}
      {earlier.length > 0 && <EarlierReadings readings={earlier} />}
      <Photos
        target={{ taskId, checkId: check.id, checklistId }}
        name={check.label}
        mayAdd={mayAnswer && wantsPhoto}
        compact={!mayAnswer}
      />
    </Card>
  );
};

const styles = StyleSheet.create({ words: { flex: 1 }, camera: { margin: -space.gap } });

export default memo(CheckCard);

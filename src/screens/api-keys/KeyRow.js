import { can } from '@field-service/rules';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Confirm from '../../components/Confirm';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useAll, useZone } from '../../hooks/useLocal';
import { revokeApiKey } from '../../services/api/api-keys';
import { tell } from '../../services/platform/toast';
import { colours, space } from '../../theme';
import { formatWhen } from '../../utils/format';

const KeyRow = ({ apiKey: { id, name, readOnly, ending, createdBy, createdAt, lastUsedAt }, onRevoked }) => {
  const zone = useZone();
  const maker = useAll('members').find(({ userId }) => userId === createdBy);
  const [isAsking, setAsking] = useState(false);
  const revocation = useMutation({
    mutationFn: () => revokeApiKey(id),
    onSuccess: () => {
      tell(`Revoked the key for ${name}`);
      onRevoked(id);
    },
  });
  const revoke = () => {
    setAsking(false);
    revocation.mutate();
  };
  return (
    <View style={styles.key}>
      <Row>
        <View style={styles.words}>
          <Row wrap>
            <Text kind="strong" style={styles.name}>
              {name}
            </Text>
            <Badge
              title={readOnly ? 'Reads only' : 'Reads and changes'}
              colour={readOnly ? colours.pending : colours.active}
            />
          </Row>
          <Text kind="secondary">{lastUsedAt ? `Last used ${formatWhen(lastUsedAt, zone)}` : 'Never used'}</Text>
          <Text kind="caption">
            {`Ends in ${ending} · Created ${formatWhen(createdAt, zone)}${maker ? ` by ${maker.name}` : ''}`}
          </Text>
          {maker && !can(maker, 'team.manage') && (
            <Text kind="caption" colour={colours.warning}>
              {`${maker.name} is no longer an admin, and may still have this key.`}
            </Text>
          )}
        </View>
        <Button
          title={`Revoke the key for ${name}`}
          icon="trash-outline"
          iconOnly
          look="danger"
          busy={revocation.isPending}
          disabled={revocation.isSuccess}
          onPress={() => setAsking(true)}
        />
      </Row>
      <Notice>{revocation.error?.message}</Notice>
      {isAsking && (
        <Confirm
          title={`Revoke the key for ${name}?`}
          message="It stops working at once, and this cannot be undone. What it did stays in history."
          action="Revoke key"
          onConfirm={revoke}
          onClose={() => setAsking(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  key: { gap: space.tight, paddingVertical: space.tight },
  words: { flex: 1, gap: 2 },
  name: { flexShrink: 1 },
});

export default KeyRow;

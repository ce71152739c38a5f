import { inviteLink } from '@field-service/rules';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import Text from '../../components/Text';
import { useSession } from '../../stores/session.store';
import { colours, radii, space } from '../../theme';

/** An invite's QR code, to scan from this screen. */
const InviteDialog = ({ invite: { code, name }, detail, onClose }) => {
  const link = inviteLink({ server: useSession(({ serverUrl }) => serverUrl), code });
  const [isCopied, setCopied] = useState(false);
  return (
    <Dialog title={name ? `Invite for ${name}` : `Invite ${code}`} onClose={onClose}>
      <View accessible role="img" aria-label={`QR code of ${link}`} style={styles.paper}>
        <QRCode value={link} size={210} color={colours.onCream} backgroundColor={colours.cream} />
      </View>
      <Text kind="label" selectable centred>
        {link}
      </Text>
      <Text kind="secondary" centred>{`Scan it with the phone’s camera. It works once.\n${detail}`}</Text>
      <Button
        title={isCopied ? 'Copied' : 'Copy link'}
        icon={isCopied ? 'checkmark' : 'copy-outline'}
        look="secondary"
        onPress={async () => setCopied(await setStringAsync(link))}
      />
    </Dialog>
  );
};

const styles = StyleSheet.create({
  paper: { alignSelf: 'center', padding: 2 * space.gutter, borderRadius: radii.card, backgroundColor: colours.cream },
});

export default InviteDialog;

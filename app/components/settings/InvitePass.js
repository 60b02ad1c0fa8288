import { formatInviteCode, inviteLink } from '@tallybay/rules';
import { StyleSheet, View } from 'react-native';
import { useIsShortScreen } from '../../hooks/useIsShortScreen.js';
import { useSinglePress } from '../../hooks/useSinglePress.js';
import { themed } from '../../utils/themed.js';
import { radius, space } from '../../utils/tokens.js';
import { Touch } from '../buttons/index.js';
import { Card } from '../cards/index.js';
import { BayText, Icon } from '../common/index.js';
import { QrPicture } from './QrPicture.js';

// Whole multiples of the code's 31 modules keep its edges sharp.
const QR_SIDE = { usual: 217, small: 155 };

/** The invitation as a pass to hold up: its QR code, and the code itself, which a tap copies. */
export function InvitePass({ business: { name, inviteCode }, onCopy }) {
    const styles = useStyles();
    const side = useIsShortScreen() ? QR_SIDE.small : QR_SIDE.usual;
    const [copy] = useSinglePress(onCopy);
    // A manager who has just been made a receiver has no code while this screen slides away.
    if (!inviteCode) return null;
    return (
        <Card style={styles.pass}>
            <View style={styles.words}>
                <BayText variant="heading" role="heading" aria-level={2} numberOfLines={2} centred>
                    {name}
                </BayText>
                <BayText variant="caption" tone="muted" centred>
                    Your colleague signs in, chooses “Join a business” and scans this or types the code.
                </BayText>
            </View>
            <QrPicture text={inviteLink(inviteCode)} label="Invitation QR code" side={side} />
            <Touch
                label={`Copy the invite code ${[...inviteCode].join(' ')}`}
                onPress={copy}
                style={styles.code}
            >
                <BayText
                    variant="title"
                    tone="brand"
                    numberOfLines={1}
                    adjustsFontSizeToFit
                    style={styles.letters}
                >
                    {formatInviteCode(inviteCode)}
                </BayText>
                <Icon name="copy-outline" tone="brand" />
            </Touch>
        </Card>
    );
}

const useStyles = themed((colors) =>
    StyleSheet.create({
        pass: { alignItems: 'center', gap: space.md, paddingTop: space.xl },
        words: { alignSelf: 'stretch', gap: space.xs },
        code: {
            alignSelf: 'stretch',
            flexDirection: 'row',
            alignItems: 'center',
            justifyContent: 'center',
            gap: space.sm,
            paddingVertical: space.md,
            borderRadius: radius.lg,
            backgroundColor: colors.tones.brand.tint,
        },
        letters: { flexShrink: 1, letterSpacing: space.hair },
    }),
);

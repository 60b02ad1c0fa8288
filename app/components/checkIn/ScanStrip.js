import { allowsDecimals, lineState } from '@tallybay/rules';
import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { fraction, lookOf, signed, unitName } from '../../utils/lineWords.js';
import { themed, useColors } from '../../utils/themed.js';
import { growth, radius, size, space } from '../../utils/tokens.js';
import { ToolButton } from '../buttons/index.js';
import { BayText, IconDisc, pageColumn } from '../common/index.js';

// One height for all that it shows, so that the rows below stay where they are.
const HEIGHT = 104;
const ROOM_FOR_FIGURES = 11;

const READY = {
    icon: 'barcode-outline',
    title: 'Ready to scan',
    message: 'A beep means counted and saved.',
};
const CLOSED = {
    tone: 'neutral',
    icon: 'lock-closed',
    title: 'This receipt is closed',
    message: 'A manager can reopen it in Review.',
};

/** The last scan, large enough for arm's length: the product, what was added, the count, and Undo. */
export function ScanStrip({ lastScan, isClosed, onUndo, onAmend }) {
    const styles = useStyles();
    const latest = useSyncExternalStore(lastScan.subscribe, () => (isClosed ? CLOSED : lastScan.read()));
    const backgroundColor = groundOf(latest, useColors());
    return (
        <View style={[styles.strip, { backgroundColor }]}>
            <View role="status" aria-label="Last scan" style={styles.row}>
                {latest?.line ? (
                    <Counted {...latest} onUndo={onUndo} onAmend={onAmend} />
                ) : (
                    <Message {...(latest ?? READY)} />
                )}
            </View>
        </View>
    );
}

/** An ordinary scan has no hue, so that a colour always means that something changed. */
function groundOf(latest, { card, slate, tones }) {
    if (!latest) return card;
    if (!latest.line) return tones[latest.tone].solid;
    if (!latest.result.scanId) return tones.neutral.solid;
    return lineState(latest.line) === 'partial' ? slate : tones[lookOf(latest.line).tone].solid;
}

function Message({ tone, icon, title, message }) {
    const styles = useStyles();
    return (
        <>
            <IconDisc icon={icon} tone={tone} style={styles.disc} />
            <View style={styles.words}>
                <BayText
                    variant="heading"
                    tone={tone && 'onBrand'}
                    numberOfLines={1}
                    maxFontSizeMultiplier={growth.tight}
                >
                    {title}
                </BayText>
                <BayText
                    variant="caption"
                    tone={tone ? 'onBrand' : 'muted'}
                    numberOfLines={3}
                    maxFontSizeMultiplier={growth.bar}
                >
                    {message}
                </BayText>
            </View>
        </>
    );
}

function Counted({ line, added, result, onUndo, onAmend }) {
    const styles = useStyles();
    const [change, count] = [signed(added), fraction(line)];
    const isTight = result.asksQuantity || change.length + count.length > ROOM_FOR_FIGURES;
    const undone = result.forgotMatch ? 'Match forgotten' : 'Undone';
    const amendLabel = line.unit === 'kg' ? 'Weight' : 'Amount';
    return (
        <View style={styles.words}>
            <BayText
                variant="subheading"
                tone="onBrand"
                numberOfLines={1}
                ellipsizeMode="middle"
                maxFontSizeMultiplier={growth.tight}
            >
                {line.description}
            </BayText>
            <View style={styles.figures}>
                <BayText variant={isTight ? 'title' : 'display'} tone="onBrand">
                    {change}
                </BayText>
                <View style={styles.standing}>
                    <BayText
                        variant={isTight ? 'subheading' : 'title'}
                        tone="onBrand"
                        numberOfLines={1}
                        adjustsFontSizeToFit
                        maxFontSizeMultiplier={growth.tight}
                    >
                        {count}
                    </BayText>
                    <BayText
                        variant="caption"
                        tone="onBrand"
                        numberOfLines={1}
                        maxFontSizeMultiplier={growth.tight}
                    >
                        {result.scanId
                            ? `${unitName(line.unit, line.expectedQty)} · ${lookOf(line).label}`
                            : undone}
                    </BayText>
                </View>
                {result.asksQuantity && (
                    <ToolButton
                        onSolid
                        icon={allowsDecimals(line.unit) ? 'scale' : 'create'}
                        word={amendLabel}
                        onPress={onAmend}
                    />
                )}
                {result.scanId && (
                    <ToolButton onSolid icon="arrow-undo" word="Undo" onPress={() => onUndo(result)} />
                )}
            </View>
        </View>
    );
}

const useStyles = themed((colors) =>
    StyleSheet.create({
        strip: {
            zIndex: 1,
            borderBottomLeftRadius: radius.xl,
            borderBottomRightRadius: radius.xl,
            boxShadow: colors.shadow,
        },
        row: {
            ...pageColumn,
            minHeight: HEIGHT,
            flexDirection: 'row',
            alignItems: 'center',
            gap: space.sm,
            paddingHorizontal: space.lg,
        },
        disc: { marginRight: space.xs },
        words: { flex: 1, gap: space.hair },
        figures: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
        standing: {
            flex: 1,
            marginLeft: space.hair,
            paddingLeft: space.sm + space.hair,
            borderLeftWidth: size.border,
            borderColor: colors.glass,
        },
    }),
);

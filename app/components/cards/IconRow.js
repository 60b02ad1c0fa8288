import { StyleSheet, View } from 'react-native';
import { useSinglePress } from '../../hooks/useSinglePress.js';
import { size, space } from '../../utils/tokens.js';
import { Touch } from '../buttons/Touch.js';
import { BayText } from '../common/BayText.js';
import { Icon } from '../common/Icon.js';
import { IconDisc } from '../common/IconDisc.js';

/**
 * A row of a `RowGroup`: an icon, a label over its `detail`, and a short `value`.
 * With `onPress` it is a button. A control in `right` sits beside that button, not inside it.
 */
export function IconRow({ icon, tone = 'brand', label, detail, value, right, onPress, ...touchProps }) {
    const [press] = useSinglePress(onPress);
    const danger = tone === 'danger';
    const content = (
        <>
            {icon && <IconDisc icon={icon} tone={tone} size={size.discSmall} solid={danger} />}
            <View style={styles.words}>
                <BayText variant="strong" tone={danger ? 'danger' : 'text'}>
                    {label}
                </BayText>
                {Boolean(detail) && (
                    <BayText variant="caption" tone="muted">
                        {detail}
                    </BayText>
                )}
            </View>
            {value != null && (
                <BayText variant="label" tone="muted" numberOfLines={1} style={styles.value}>
                    {value}
                </BayText>
            )}
            {onPress && !right && <Icon name="chevron-forward" size={size.iconSmall} tone="muted" />}
        </>
    );
    return (
        <View style={styles.row}>
            {onPress ? (
                <Touch onPress={press} style={[styles.row, styles.main]} {...touchProps}>
                    {content}
                </Touch>
            ) : (
                <View style={[styles.row, styles.main]}>{content}</View>
            )}
            {right && <View>{right}</View>}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
    main: { flex: 1, paddingVertical: space.md },
    words: { flex: 1 },
    value: { maxWidth: '40%' },
});

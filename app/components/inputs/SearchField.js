import { StyleSheet } from 'react-native';
import { themed } from '../../utils/themed.js';
import { radius } from '../../utils/tokens.js';
import { RoundButton } from '../buttons/RoundButton.js';
import { Field } from './Field.js';

/** A search box with a button that clears it. `label` is also its placeholder. */
export function SearchField({ label = 'Search', value, onChangeText, ...fieldProps }) {
    const styles = useStyles();
    return (
        <Field
            hideLabel
            label={label}
            placeholder={label}
            icon="search"
            value={value}
            onChangeText={onChangeText}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            boxStyle={styles.box}
            right={
                Boolean(value) && (
                    <RoundButton icon="close-circle" label="Clear search" onPress={() => onChangeText('')} />
                )
            }
            {...fieldProps}
        />
    );
}

const useStyles = themed((colors) =>
    StyleSheet.create({ box: { borderRadius: radius.lg, borderColor: colors.line } }),
);

import { StyleSheet, View } from 'react-native';
import { space } from '../../utils/tokens.js';
import { RoundButton } from '../buttons/index.js';
import { Chip, Field } from '../inputs/index.js';

const LONGEST_PASTE = 5000;

/** The addresses as chips over a field that adds more. `iconOf(address)` says whose each one is. */
export function RecipientChips({ recipients, iconOf }) {
    const { addresses, typed, error, type, add, remove } = recipients;
    return (
        <View style={styles.block}>
            {addresses.length > 0 && (
                <View style={styles.chips}>
                    {addresses.map((address) => (
                        <Chip
                            key={address}
                            label={address}
                            icon={iconOf(address)}
                            onRemove={() => remove(address)}
                        />
                    ))}
                </View>
            )}
            <Field
                hideLabel
                label="Add an e-mail address"
                placeholder="Add or paste addresses"
                icon="at"
                value={typed}
                error={error}
                onChangeText={type}
                onSubmitEditing={add}
                submitBehavior="submit"
                inputMode="email"
                autoCapitalize="none"
                autoCorrect={false}
                maxLength={LONGEST_PASTE}
                right={
                    Boolean(typed) && <RoundButton icon="add-circle" tone="brand" label="Add" onPress={add} />
                }
            />
        </View>
    );
}

const styles = StyleSheet.create({
    block: { gap: space.sm, paddingVertical: space.md },
    chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, marginTop: -space.xs },
});

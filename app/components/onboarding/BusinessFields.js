import { StyleSheet } from 'react-native';
import { countryChoices, countryName, timeZoneChoices, timeZoneName } from '../../utils/places.js';
import { space } from '../../utils/tokens.js';
import { ActionButton } from '../buttons/index.js';
import { Card } from '../cards/index.js';
import { ChoiceField, FormField } from '../inputs/index.js';

/** A business's details. Its props are what `useBusinessForm` gives. */
export function BusinessFields({ form: { control, setFocus }, submit, keepVatNumber, withTimeZone }) {
    return (
        <Card style={styles.card}>
            <FormField
                control={control}
                name="name"
                label="Business name"
                icon="storefront-outline"
                placeholder="As your suppliers know it"
                autoCapitalize="words"
                autoComplete="organization"
                autoCorrect={false}
                enterKeyHint="next"
                submitBehavior="submit"
                onSubmitEditing={() => setFocus('vatNumber')}
            />
            <ChoiceField
                control={control}
                name="country"
                label="Country"
                icon="globe-outline"
                nameOf={countryName}
                choices={countryChoices}
            />
            <FormField
                control={control}
                name="vatNumber"
                label="VAT number"
                icon="document-text-outline"
                hint="Or the tax number on your invoices."
                autoCapitalize="characters"
                autoCorrect={false}
                enterKeyHint="done"
                onSubmitEditing={submit}
            />
            {keepVatNumber && (
                <ActionButton label="It is right as typed" kind="secondary" compact onPress={keepVatNumber} />
            )}
            {withTimeZone && (
                <ChoiceField
                    control={control}
                    name="timeZone"
                    label="Time zone"
                    icon="time-outline"
                    nameOf={timeZoneName}
                    choices={timeZoneChoices}
                />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({ card: { gap: space.lg } });

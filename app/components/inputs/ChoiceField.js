import { searchFor } from '@tallybay/rules';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { FlatList, StyleSheet, View } from 'react-native';
import { themed } from '../../utils/themed.js';
import { radius, size, space } from '../../utils/tokens.js';
import { Touch } from '../buttons/Touch.js';
import { BayText } from '../common/BayText.js';
import { EmptyBay } from '../common/EmptyBay.js';
import { Icon } from '../common/Icon.js';
import { Sheet } from '../modals/Sheet.js';
import { ChoiceRow } from './ChoiceRow.js';
import { SearchField } from './SearchField.js';

/** A form field whose value is picked from a long list. `choices()` gives `{ value, label, detail }`s. */
export function ChoiceField({ control, name, label, icon, nameOf, choices }) {
    const styles = useStyles();
    const { field } = useController({ control, name });
    const [isOpen, setIsOpen] = useState(false);
    const chosen = field.value && nameOf(field.value);

    function choose(value) {
        field.onChange(value);
        setIsOpen(false);
    }

    return (
        <View style={styles.field}>
            <BayText variant="label" aria-hidden>
                {label}
            </BayText>
            <Touch
                label={`${label}: ${chosen || 'Choose'}`}
                onPress={() => setIsOpen(true)}
                style={styles.box}
            >
                <Icon name={icon} tone="muted" />
                <BayText tone={chosen ? 'text' : 'muted'} style={styles.value}>
                    {chosen || 'Choose'}
                </BayText>
                <Icon name="chevron-down" size={size.iconSmall} tone="muted" />
            </Touch>
            {isOpen && (
                <Sheet title={label} scroll={false} onClose={() => setIsOpen(false)}>
                    <ChoiceList choices={choices} value={field.value} onChoose={choose} />
                </Sheet>
            )}
        </View>
    );
}

function ChoiceList({ choices, value, onChoose }) {
    const styles = useStyles();
    const [search, setSearch] = useState('');
    const [all] = useState(() => choices().sort((a, b) => (b.value === value) - (a.value === value)));
    const matches = searchFor(search);
    return (
        <>
            <SearchField value={search} onChangeText={setSearch} />
            <FlatList
                data={all.filter(({ label, detail }) => matches(label, detail))}
                keyExtractor={(choice) => choice.value}
                renderItem={({ item }) => (
                    <ChoiceRow
                        {...item}
                        isChosen={item.value === value}
                        onPress={() => onChoose(item.value)}
                    />
                )}
                ListEmptyComponent={
                    <EmptyBay
                        picture="search"
                        title="Nothing matches"
                        message="Try the country’s English name."
                    />
                }
                keyboardShouldPersistTaps="handled"
                style={styles.list}
            />
        </>
    );
}

const useStyles = themed((colors) =>
    StyleSheet.create({
        field: { gap: space.xs + space.hair },
        box: {
            flexDirection: 'row',
            alignItems: 'center',
            gap: space.md,
            padding: space.md,
            borderRadius: radius.md,
            borderWidth: size.border,
            borderColor: colors.outline,
        },
        value: { flex: 1 },
        // The sheet keeps its height while the search narrows the list.
        list: { height: size.column, flexShrink: 1 },
    }),
);

import { FlatList } from 'react-native';
import { EmptyBay, GhostCards } from '../common/index.js';

/** What `useCatalogueSearch` found. `whenNone` is shown if there is nothing even to search. */
export function FoundList({ result: { found, search, more }, renderRow, whenNone, ...listProps }) {
    const nothing = search?.trim() ? (
        <EmptyBay
            picture="search"
            title="Nothing matches"
            message="Try part of a name, a code or a barcode."
        />
    ) : (
        whenNone
    );
    return (
        <FlatList
            data={found}
            renderItem={({ item }) => renderRow(item)}
            keyboardShouldPersistTaps="handled"
            initialNumToRender={8}
            windowSize={5}
            onEndReached={more}
            ListEmptyComponent={found ? nothing : <GhostCards count={4} />}
            {...listProps}
        />
    );
}

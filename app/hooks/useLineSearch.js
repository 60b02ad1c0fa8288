import { searchFor } from '@tallybay/rules';
import { useDeferredValue, useMemo } from 'react';

/** Those of `items` whose line has each word of `search`. It may lag a key behind, so typing never waits. */
export function useLineSearch(items, search, lineOf) {
    const words = useDeferredValue(search).trim();
    return useMemo(() => {
        if (!words) return items;
        const matches = searchFor(words);
        return items.filter((item) => {
            const line = lineOf(item);
            return line && matches(line.description, line.code, line.barcode, ...line.barcodes);
        });
    }, [items, words, lineOf]);
}

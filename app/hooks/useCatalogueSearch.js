import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { searchCatalogue } from '../utils/catalogueSearch.js';
import { useCatalogue, useStore } from './useStore.js';

const PAGE_SIZE = 60;

/**
 * The 'products' or 'boxLinks' that match a search: the first of them in `found` (null until known), their
 * `total`, and `more()`. A screen that is not in front keeps its last result, so it slows no scan.
 */
export function useCatalogueSearch(kind, search) {
    const { catalogue } = useStore();
    const records = useCatalogue(useIsFocused() ? kind : null);
    const [result, setResult] = useState({ found: null });
    const [wanted, setWanted] = useState({});
    const limit = wanted.search === search ? wanted.limit : PAGE_SIZE;

    useEffect(() => {
        if (!records) return undefined;
        const slices = searchCatalogue(catalogue, records, { search, limit });
        let timer;
        (function step() {
            const { done, value } = slices.next();
            if (done) setResult({ ...value, search });
            else timer = setTimeout(step);
        })();
        return () => clearTimeout(timer);
    }, [catalogue, records, search, limit]);

    return {
        ...result,
        more: () => result.found?.length === limit && setWanted({ search, limit: limit * 2 }),
    };
}

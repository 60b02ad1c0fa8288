import { draftEdits, searchFor } from '@tallybay/rules';
import { useCallback, useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { space } from '../../utils/tokens.js';
import { countOf } from '../../utils/wording.js';
import { ActionButton } from '../buttons/index.js';
import { BayText, pageContent } from '../common/index.js';
import { SearchField, Segments } from '../inputs/index.js';
import { DraftRow } from './DraftRow.js';
import { needsCheck } from './draftWords.js';
import { LeftOutRow } from './LeftOutRow.js';

// More rows than a few swipes show.
const LONG_TABLE = 15;

function useSections({ lines, leftOut }, chosenPart, search) {
    return useMemo(() => {
        const toCheck = lines.filter(needsCheck);
        const parts = [
            { value: 'all', label: 'All', lines, leftOut },
            { value: 'check', label: 'To check', count: toCheck.length, lines: toCheck, leftOut: [] },
            { value: 'out', label: 'Left out', count: leftOut.length, lines: [], leftOut },
        ].filter(({ count }) => count !== 0);
        const part = parts.find(({ value }) => value === chosenPart) ?? parts[0];
        const matches = searchFor(search);
        const found = (rows) => rows.filter((row) => matches(row.description, row.code, row.barcode));
        const sections = ['lines', 'leftOut'].map((key) => ({ key, data: found(part[key]) }));
        return {
            parts,
            part: part.value,
            sections: sections.filter(
                ({ key, data }) => data.length || (key === 'lines' && part.lines.length),
            ),
        };
    }, [lines, leftOut, chosenPart, search]);
}

function Heading({ section: { key, data }, lineCount, onAdd }) {
    const share = data.length < lineCount ? `${data.length} of ` : '';
    return (
        <View style={styles.heading}>
            <BayText variant="label" tone="muted" role="heading" aria-level={2} style={styles.title}>
                {key === 'lines' ? `${share}${countOf(lineCount, 'line')}` : 'Left out: not goods to count'}
            </BayText>
            {key === 'lines' && (
                <ActionButton
                    label="Add line"
                    icon="add-circle"
                    kind="quiet"
                    compact
                    onPress={onAdd}
                    style={styles.add}
                />
            )}
        </View>
    );
}

/** A draft's lines and left-out rows, between what goes `above` and `below`. A long table can be searched. */
export function DraftTable({ draft, above, below, onOpen, onAdd }) {
    const { lines, leftOut, readingId, edit } = draft;
    const list = useRef(null);
    const [chosenPart, setChosenPart] = useState('all');
    const [search, setSearch] = useState('');
    const { parts, part, sections } = useSections(draft, chosenPart, useDeferredValue(search));
    const hasFilters = lines.length + leftOut.length > LONG_TABLE || Boolean(search) || part !== 'all';
    const bringBack = useCallback((row) => edit(draftEdits.bringBack, row), [edit]);

    // Other pages are chosen at the foot of the table, but their progress and warnings show at its head.
    useEffect(() => {
        list.current.getScrollResponder()?.scrollTo({ y: 0, animated: false });
    }, [readingId]);

    function renderRow({ item, index, section }) {
        const place = { isFirst: index === 0, isLast: index === section.data.length - 1 };
        return section.key === 'lines' ? (
            <DraftRow row={item} onOpen={onOpen} {...place} />
        ) : (
            <LeftOutRow row={item} onBringBack={bringBack} {...place} />
        );
    }

    return (
        <SectionList
            ref={list}
            sections={sections}
            renderItem={renderRow}
            renderSectionHeader={({ section }) => (
                <Heading section={section} lineCount={lines.length} onAdd={onAdd} />
            )}
            ListHeaderComponent={
                <View style={styles.stack}>
                    {above}
                    {hasFilters && (
                        <SearchField label="Search lines" value={search} onChangeText={setSearch} />
                    )}
                    {hasFilters && parts.length > 1 && (
                        <Segments label="Rows shown" options={parts} value={part} onChange={setChosenPart} />
                    )}
                </View>
            }
            ListFooterComponent={<View style={styles.below}>{below}</View>}
            keyboardShouldPersistTaps="handled"
            stickySectionHeadersEnabled={false}
            initialNumToRender={LONG_TABLE}
            windowSize={9}
            contentContainerStyle={styles.content}
        />
    );
}

const styles = StyleSheet.create({
    content: { ...pageContent, gap: 0 },
    stack: { gap: space.md },
    below: { marginTop: space.xl },
    heading: { flexDirection: 'row', alignItems: 'flex-end' },
    title: { flex: 1, paddingTop: space.xl, paddingBottom: space.sm, paddingHorizontal: space.xs },
    add: { paddingHorizontal: space.xs, paddingTop: space.xl, paddingBottom: space.sm - 1 },
});

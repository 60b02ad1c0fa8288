import { draftEdits } from '@tallybay/rules';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePageCount } from '../../hooks/useInvoicePages.js';
import { formatDay } from '../../utils/dates.js';
import { themed } from '../../utils/themed.js';
import { radius, size, space } from '../../utils/tokens.js';
import { Touch } from '../buttons/index.js';
import { Card } from '../cards/index.js';
import { BayText, Icon, IconDisc } from '../common/index.js';
import { PageThumb } from '../invoicePages/index.js';
import { InvoiceDetailsSheet } from './InvoiceDetailsSheet.js';

const unbroken = (text) => text.replace(/ /g, '\u00a0');

function wordsFor({ supplierName, supplierVat, invoiceNumber, invoiceDate }) {
    const known = [
        invoiceNumber,
        invoiceDate && formatDay(invoiceDate),
        !supplierName && supplierVat && `VAT ${supplierVat}`,
    ].filter(Boolean);
    const lacking = invoiceNumber ? [] : [known.length ? 'Add the number' : 'Invoice number and date'];
    return {
        name: supplierName || 'Add the supplier',
        rest: [...lacking, ...known.map(unbroken)].join(' · '),
    };
}

/** A draft's supplier, number and date, which a tap corrects, beside its first page. */
export function InvoiceCard({ draft: { receipt, details, state, lines, edit } }) {
    const styles = useStyles();
    const pageCount = usePageCount(receipt);
    // A reading may fill in the details while the form is open, and only what was typed overrides it.
    const [opened, setOpened] = useState(null);
    const { name, rest } = wordsFor(details);
    // Nobody should be invited to type what is about to be read, or read again.
    if (
        ['waiting', 'failed'].includes(state.stage) &&
        !lines.length &&
        !opened &&
        !Object.values(details).some(Boolean)
    ) {
        return null;
    }

    function save(fields) {
        edit(draftEdits.setDetails, opened, fields);
        setOpened(null);
    }

    return (
        <Card style={styles.card}>
            {pageCount > 0 && lines.length > 0 ? (
                <PageThumb receipt={receipt} number={0} width={size.target} label="Open the invoice">
                    {pageCount > 1 && (
                        <View style={styles.count}>
                            <BayText variant="micro" tone="onBrand">
                                {pageCount}
                            </BayText>
                        </View>
                    )}
                </PageThumb>
            ) : (
                <IconDisc icon="business" />
            )}
            <Touch
                label={`Invoice details: ${name}, ${rest}`}
                onPress={() => setOpened(details)}
                style={styles.details}
            >
                <View style={styles.words}>
                    <BayText
                        variant="subheading"
                        tone={details.supplierName ? 'text' : 'brand'}
                        numberOfLines={2}
                    >
                        {name}
                    </BayText>
                    <BayText variant="caption" tone="muted">
                        {rest}
                    </BayText>
                </View>
                <Icon name="create-outline" tone="brand" />
            </Touch>
            {opened && <InvoiceDetailsSheet details={opened} onSave={save} onClose={() => setOpened(null)} />}
        </Card>
    );
}

const useStyles = themed((colors) =>
    StyleSheet.create({
        card: {
            flexDirection: 'row',
            alignItems: 'center',
            gap: space.md,
            padding: space.md,
            paddingRight: space.lg,
        },
        details: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
        words: { flex: 1, gap: space.hair },
        count: {
            position: 'absolute',
            right: 0,
            bottom: 0,
            paddingHorizontal: space.xs + space.hair,
            paddingVertical: space.hair,
            borderTopLeftRadius: radius.sm,
            backgroundColor: colors.tones.brand.solid,
        },
    }),
);

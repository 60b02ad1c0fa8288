import { useQuery } from '@tanstack/react-query';
import { Image, StyleSheet } from 'react-native';
import { useReceiptPapers } from '../../hooks/useReceiptPapers.js';
import { themed } from '../../utils/themed.js';
import { radius, size } from '../../utils/tokens.js';
import { countOf } from '../../utils/wording.js';
import { ActionButton } from '../buttons/index.js';
import { BayText, GhostCards, LoadFailure } from '../common/index.js';
import { Sheet } from '../modals/index.js';

/** The first pages of a receipt's report, with the whole file a tap away. */
export function PdfSheet({ receipt, onClose }) {
    const styles = useStyles();
    const { fetchPages, sharePdf } = useReceiptPapers(receipt);
    const { data, error, isPending, refetch } = useQuery({
        queryKey: ['report-pages', receipt.id],
        queryFn: fetchPages,
        staleTime: Infinity,
        gcTime: 0,
    });

    return (
        <Sheet
            title="Report PDF"
            subtitle={data && countOf(data.pageCount, 'page')}
            onClose={onClose}
            footer={
                data && (
                    <ActionButton
                        label="Open or share the PDF"
                        icon="share-outline"
                        kind="secondary"
                        onPress={sharePdf}
                    />
                )
            }
        >
            {isPending && <GhostCards count={4} />}
            {error && (
                <LoadFailure
                    title="The PDF cannot be shown yet"
                    error={error}
                    message={`${error.message} You can send the report anyway.`}
                    onRetry={refetch}
                />
            )}
            {data?.pages.map((uri, place) => (
                <Image
                    key={place}
                    source={{ uri }}
                    accessible
                    aria-label={`Page ${place + 1}`}
                    style={styles.page}
                />
            ))}
            {data?.pageCount > data?.pages.length && (
                <BayText variant="caption" tone="muted" centred>
                    Open the PDF to see the rest.
                </BayText>
            )}
        </Sheet>
    );
}

const useStyles = themed((colors) =>
    StyleSheet.create({
        page: {
            width: '100%',
            aspectRatio: Math.SQRT1_2,
            borderRadius: radius.sm,
            borderWidth: size.rule,
            borderColor: colors.line,
            backgroundColor: colors.paper,
        },
    }),
);

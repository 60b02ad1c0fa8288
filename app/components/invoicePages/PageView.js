import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { usePagePicture } from '../../hooks/useInvoicePages.js';
import { themed, useColors } from '../../utils/themed.js';
import { EmptyBay, LoadFailure } from '../common/index.js';
import { fitInside } from './geometry.js';
import { MarkedPage } from './MarkedPage.js';
import { Zoomable } from './Zoomable.js';

const measure = (uri) =>
    new Promise((resolve, reject) =>
        Image.getSize(uri, (width, height) => resolve({ width, height }), reject),
    );

/** One page of a receipt's invoice, filling the screen. */
export function PageView({ receipt, number, region }) {
    const styles = useStyles();
    const { camera } = useColors();
    const [frame, setFrame] = useState(null);
    const { uri, isAsRead, error, retry } = usePagePicture(receipt, number);
    const measuring = useQuery({
        queryKey: ['picture size', uri],
        queryFn: () => measure(uri),
        enabled: Boolean(uri),
        gcTime: 0,
    });

    if (error) {
        return <LoadFailure title="This page is not on your phone yet" error={error} onRetry={retry} />;
    }
    if (measuring.isError) {
        return (
            <EmptyBay
                picture="trouble"
                title="This page could not be opened"
                message="Its picture may be damaged."
            />
        );
    }
    const size = measuring.data && frame && fitInside(measuring.data, frame);
    return (
        <View onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)} style={styles.ground}>
            {size ? (
                <Zoomable label={`Page ${number + 1} of the invoice`} size={size} frame={frame}>
                    <MarkedPage uri={uri} size={size} region={isAsRead ? region : null} />
                </Zoomable>
            ) : (
                <View accessible role="progressbar" aria-label="Loading the page">
                    <ActivityIndicator aria-hidden size="large" color={camera.ink} />
                </View>
            )}
        </View>
    );
}

const useStyles = themed(({ camera }) =>
    StyleSheet.create({
        ground: { flex: 1, justifyContent: 'center', overflow: 'hidden', backgroundColor: camera.ground },
    }),
);

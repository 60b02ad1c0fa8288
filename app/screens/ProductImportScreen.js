import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../components/buttons/index.js';
import { GhostCards, Notice, Page, SlimHeader } from '../components/common/index.js';
import { changesIn, ImportGuide, ImportPreview, ImportRun } from '../components/transfer/index.js';
import { useProductImport } from '../hooks/useProductImport.js';
import { useIsOnline } from '../hooks/useStore.js';
import { space } from '../utils/tokens.js';

export function ProductImportScreen({ navigation }) {
    const { fileName, isChecking, error, preview, run, pick, confirm } = useProductImport();
    const isOnline = useIsOnline();
    const header = <SlimHeader title="Import products" subtitle={fileName} />;
    const choose = (label, look) => (
        <ActionButton label={label} icon="folder-open" onPress={pick} {...look} />
    );

    if (run) {
        const footers = {
            done: <ActionButton label="Done" icon="checkmark" onPress={() => navigation.goBack()} />,
            failed: choose('Choose the file again'),
        };
        return (
            <Page header={header} footer={footers[run.status]}>
                <ImportRun run={run} counts={preview.counts} />
            </Page>
        );
    }

    if (preview) {
        const footer = changesIn(preview.counts) ? (
            <View style={styles.actions}>
                <ActionButton label="Other file" kind="secondary" onPress={pick} />
                <ActionButton label="Import" icon="checkmark" onPress={confirm} style={styles.main} />
            </View>
        ) : (
            choose('Choose another file')
        );
        return (
            <Page scroll={false} header={header} footer={footer}>
                <ImportPreview preview={preview} />
            </Page>
        );
    }

    return (
        <Page
            header={header}
            footer={choose(isChecking ? 'Checking the list…' : 'Choose a CSV file', { busy: isChecking })}
        >
            {error && <Notice tone="danger" title="This file was not imported" message={error.message} />}
            {!error && !isOnline && (
                <Notice tone="warning" icon="cloud-offline" message="Importing needs a connection." />
            )}
            {isChecking ? <GhostCards count={4} /> : <ImportGuide isBrief={Boolean(error)} />}
        </Page>
    );
}

const styles = StyleSheet.create({
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    main: { flexGrow: 1 },
});

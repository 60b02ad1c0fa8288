import configPlugins from 'expo/config-plugins.js';

const { AndroidConfig, withGradleProperties } = configPlugins;

/** Raises AsyncStorage's cap on Android from 6 MB, which a few large receipts would fill. */
export default function withRoomyStorage(config, { megabytes }) {
    return withGradleProperties(config, (gradle) => ({
        ...gradle,
        modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
            gradle.modResults,
            'AsyncStorage_db_size_in_MB',
            String(megabytes),
        ),
    }));
}

import configPlugins from 'expo/config-plugins.js';

const { AndroidConfig, withAndroidManifest } = configPlugins;

/**
 * Android takes a scanner in keyboard mode for a set of arrow keys too. Without this, it would restart the
 * app's screen each time that one connects or falls asleep.
 */
export default function withHandheldReconnects(config) {
    return withAndroidManifest(config, (manifest) => {
        const { $: activity } = AndroidConfig.Manifest.getMainActivityOrThrow(manifest.modResults);
        const handled = new Set(activity['android:configChanges'].split('|')).add('navigation');
        activity['android:configChanges'] = [...handled].join('|');
        return manifest;
    });
}

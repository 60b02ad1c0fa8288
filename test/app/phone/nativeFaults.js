import { StyleSheet } from 'react-native';
import NATIVE_STYLES from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes';

const WEB_VALUE = /^(-?[\d.]+(px|r?em|vh|vw)|calc\(.*|fixed|sticky|block|grid|inline.*|.*-content)$/;
const WEB_PROP = /^(className|dataSet|href|onMouse.*|onKey(Down|Up)|onWheel)$/;

// Android casts a prop to its type, and crashes on the `false` or `''` that an `&&` leaves.
const PROP_TYPES = {
    string: /^(accessibility(Hint|Label)|aria-(label|live)|role|placeholder|inputMode|keyboardType)$/,
    boolean:
        /^(aria-(busy|checked|disabled|hidden|selected)|busy|checked|disabled|selected|accessible|multiline|editable|selectTextOnFocus|enableTorch|refreshing)$/,
    number: /^(numberOfLines|maxLength|maxFontSizeMultiplier|aria-valuenow)$/,
};
const isMistyped = ([name, value]) =>
    value != null &&
    Object.entries(PROP_TYPES).some(([type, names]) => names.test(name) && typeof value !== type);

/** What a browser would draw in this tree of host views, and a phone would refuse or pass over. */
export function nativeFaults(node, isInText = false) {
    if (typeof node === 'string') return isInText ? [] : [`“${node}” stands outside a Text`];
    const { type, props, children } = node;
    // React Navigation sets `visibility` on every platform.
    const { visibility, ...styles } = StyleSheet.flatten([props.style, props.contentContainerStyle]);
    const faults = [
        ...Object.entries(styles)
            .filter(([name, value]) => !NATIVE_STYLES[name] || WEB_VALUE.test(value))
            .map(([name]) => `the style ${name}`),
        ...Object.keys(props).filter((name) => WEB_PROP.test(name) && props[name]),
        ...Object.entries({ ...props, ...props.accessibilityState })
            .filter(isMistyped)
            .map(([name, value]) => `${name}={${value}}`),
        ...(/Switch$/.test(type) && !props.accessibilityLabel ? ['no name'] : []),
    ];
    return [
        ...faults.map((fault) => `${type} has ${fault}`),
        ...(children ?? []).flatMap((child) => nativeFaults(child, type === 'Text')),
    ];
}

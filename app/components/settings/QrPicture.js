import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';
import { useColors } from '../../utils/themed.js';

/** A QR code, dark on white in either palette. */
export function QrPicture({ text, label, side }) {
    const { paper, camera } = useColors();
    const { size, outline } = useMemo(() => {
        const code = encode(text, { ecc: 'M', border: 3 });
        const squares = code.data.flatMap((row, y) =>
            row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
        );
        return { size: code.size, outline: squares.join('') };
    }, [text]);

    return (
        <View accessible role="img" aria-label={label}>
            <Svg width={side} height={side} viewBox={`0 0 ${size} ${size}`}>
                <Rect width={size} height={size} rx={2} fill={paper} />
                <Path d={outline} fill={camera.ground} />
            </Svg>
        </View>
    );
}

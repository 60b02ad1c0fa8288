import { useId } from 'react';
import { View } from 'react-native';
import Svg, { G, Mask, Path, Rect } from 'react-native-svg';
import { LOGO } from '../../utils/logoShape.js';
import { useColors } from '../../utils/themed.js';
import { size as sizes } from '../../utils/tokens.js';

const STRIKE = { d: LOGO.strike, fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };

/** Tallybay's mark in white, for the gradient. */
export function Logo({ size = sizes.target }) {
    const ink = useColors().onBrand;
    const gap = useId();
    return (
        <View accessible role="img" aria-label="Tallybay">
            <Svg width={size} height={size} viewBox={`0 0 ${LOGO.side} ${LOGO.side}`}>
                <Mask id={gap}>
                    <Rect width={LOGO.side} height={LOGO.side} fill="white" />
                    <Path {...STRIKE} stroke="black" strokeWidth={LOGO.gapWidth} />
                </Mask>
                <G mask={`url(#${gap})`} fill={ink}>
                    {LOGO.bars.map((bar) => (
                        <Rect key={bar.x} {...bar} />
                    ))}
                </G>
                <Path {...STRIKE} stroke={ink} strokeWidth={LOGO.strikeWidth} />
            </Svg>
        </View>
    );
}

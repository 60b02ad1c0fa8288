import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useColors } from '../../utils/themed.js';

const FINDERS = [
    [38, 22],
    [68, 22],
    [38, 52],
];

const SCENES = {
    photo: (paint) => (
        <>
            <G transform="rotate(-6 64 48)">
                <Rect x={37} y={12} width={54} height={72} rx={5} fill={paint.face} />
                <Path d="M46 24h18" />
                <Path
                    d="M46 38h22m8 0h6M46 60h24m6 0h6M46 71h16m14 0h6"
                    stroke={paint.faint}
                    strokeWidth={3}
                />
                <Rect x={29} y={42} width={70} height={14} rx={5} fill={paint.solid} stroke="none" />
                <Path d="M38 49h32m12 0l3 3 5-6" stroke={paint.white} strokeWidth={2.5} />
            </G>
            <Path
                d="M16 22V11a7 7 0 0 1 7-7h9m64 0h9a7 7 0 0 1 7 7v11m0 52v11a7 7 0 0 1-7 7h-9m-64 0h-9a7 7 0 0 1-7-7V74"
                strokeWidth={3.5}
            />
        </>
    ),
    pdf: (paint) => (
        <>
            <Path d="M41 10h34l17 17v54a5 5 0 0 1-5 5H41a5 5 0 0 1-5-5V15a5 5 0 0 1 5-5z" fill={paint.face} />
            <Path d="M75 10v12a5 5 0 0 0 5 5h12" />
            <Path d="M46 25h18M46 36h34" stroke={paint.faint} strokeWidth={3} />
            <Rect x={26} y={48} width={54} height={26} rx={6} fill={paint.solid} stroke="none" />
            <Path
                d="M35 68V54h4a4 4 0 0 1 0 8h-4m14 6V54h2a7 7 0 0 1 0 14zm15 0V54h8m-8 7h6"
                stroke={paint.white}
                strokeWidth={2.5}
            />
        </>
    ),
    qr: (paint) => (
        <>
            <Rect x={28} y={12} width={72} height={72} rx={9} fill={paint.face} />
            {FINDERS.map(([x, y]) => (
                <G key={`${x} ${y}`}>
                    <Rect x={x} y={y} width={22} height={22} rx={5} strokeWidth={3} />
                    <Circle cx={x + 11} cy={y + 11} r={4} fill={paint.ink} />
                </G>
            ))}
            <Path d="M70 54h7v9h11m0-9v.1M70 63v9m9 0h9" strokeWidth={4.5} />
        </>
    ),
};

/** A drawing of one way in which an invoice arrives: `photo`, `pdf` or `qr`. It fills its `style`. */
export function SourceArt({ name, tone, style }) {
    const { tones, card, outline, onBrand } = useColors();
    const paint = { ...tones[tone], face: card, faint: outline, white: onBrand };
    return (
        <View aria-hidden style={style}>
            <Svg width="100%" height="100%" viewBox="0 0 128 96">
                <G
                    fill="none"
                    stroke={paint.ink}
                    strokeWidth={2}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                >
                    {SCENES[name](paint)}
                </G>
            </Svg>
        </View>
    );
}

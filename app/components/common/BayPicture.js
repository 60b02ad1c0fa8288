import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useColors } from '../../utils/themed.js';

function Carton({ x, y, width, height, paint, filled }) {
    const mark = filled ? paint.white : paint.ink;
    const foot = y + height - 8;
    return (
        <G>
            <Rect x={x} y={y} width={width} height={height} rx={5} fill={filled ? paint.solid : paint.face} />
            <Path d={`M${x + width / 2 - 6} ${y}v14l6-3 6 3v-14z`} fill={paint.tint} />
            <Path d={`M${x + 9} ${foot}v-8m4 8v-8m6 8v-8m3.5 8v-8`} stroke={mark} strokeWidth={1.8} />
        </G>
    );
}

function Paper({ paint }) {
    return (
        <G>
            <Path d="M68 26h48l22 22v82a6 6 0 0 1-6 6H68a6 6 0 0 1-6-6V32a6 6 0 0 1 6-6z" fill={paint.face} />
            <Path d="M116 26v16a6 6 0 0 0 6 6h16M76 50h22" />
            <Path d="M76 72h48M76 86h48M76 100h34M76 114h24" stroke={paint.faint} strokeWidth={4} />
        </G>
    );
}

/** A round mark at the lower right, with `sign` drawn around its centre. */
function Seal({ fill, sign, paint }) {
    return (
        <G transform="translate(140 114)">
            <Circle r={23} fill={fill} stroke={paint.face} strokeWidth={4} />
            <Path d={sign} stroke={paint.white} strokeWidth={4} />
        </G>
    );
}

const SCENES = {
    pallet: (paint) => (
        <G>
            <Carton x={48} y={78} width={50} height={44} paint={paint} />
            <Carton x={102} y={78} width={50} height={44} paint={paint} />
            <Carton x={74} y={31} width={52} height={43} paint={paint} filled />
            <Path d="M40 126h120v14h-16v-6h-36v6H92v-6H56v6H40z" fill={paint.face} />
        </G>
    ),
    invoice: (paint) => (
        <G>
            <Paper paint={paint} />
            <Seal fill={paint.solid} sign="M-9 0h18M0-9v18" paint={paint} />
        </G>
    ),
    trouble: (paint) => (
        <G>
            <Paper paint={paint} />
            <Seal fill={paint.alarm} sign="M0-10v12M0 10v.1" paint={paint} />
        </G>
    ),
    search: (paint) => (
        <G>
            <Carton x={50} y={44} width={76} height={68} paint={paint} />
            <Path d="M141 117l18 18" stroke={paint.solid} strokeWidth={9} />
            <Circle cx={124} cy={100} r={24} fill={paint.face} stroke={paint.solid} strokeWidth={6} />
            <Path d="M111 98a13 13 0 0 1 11-11" stroke={paint.faint} strokeWidth={4} />
        </G>
    ),
    offline: (paint) => (
        <G>
            <Path d="M66 112a23 23 0 0 1-3-46 34 34 0 0 1 66-6 26 26 0 0 1 3 52z" fill={paint.face} />
            <Seal fill={paint.solid} sign="M0-10V1l7 5" paint={paint} />
        </G>
    ),
    chart: (paint) => (
        <G>
            <Rect x={54} y={96} width={24} height={34} rx={5} fill={paint.face} />
            <Rect x={88} y={78} width={24} height={52} rx={5} fill={paint.face} />
            <Rect x={122} y={56} width={24} height={74} rx={5} fill={paint.solid} />
            <Path d="M44 136h112M56 74l24-20 14 6 28-24m-12-1h13v13" />
        </G>
    ),
    camera: (paint) => (
        <G>
            <Rect x={60} y={54} width={80} height={56} rx={8} fill={paint.face} />
            <Path d="M73 67v30m14-30v30m19-30v30m7-30v30m15-30v30" />
            <Path d="M80 68v28m17-28v28m24-28v28" strokeWidth={5} />
            <Path
                d="M46 60V48a8 8 0 0 1 8-8h12m68 0h12a8 8 0 0 1 8 8v12m0 44v12a8 8 0 0 1-8 8h-12m-68 0H54a8 8 0 0 1-8-8v-12"
                stroke={paint.solid}
                strokeWidth={5}
            />
        </G>
    ),
};

/** A drawing: `pallet`, `invoice`, `trouble`, `search`, `offline`, `chart` or `camera`. */
export function BayPicture({ name, scale }) {
    const { tones, card, outline, onBrand } = useColors();
    const paint = { ...tones.brand, face: card, faint: outline, white: onBrand, alarm: tones.danger.solid };
    return (
        <View aria-hidden>
            <Svg width={200 * scale} height={160 * scale} viewBox="0 0 200 160">
                <G fill={paint.tint}>
                    <Circle cx={100} cy={82} r={76} />
                    <Circle cx={16} cy={112} r={7} />
                    <Circle cx={186} cy={58} r={5} />
                </G>
                <G
                    fill="none"
                    stroke={paint.ink}
                    strokeWidth={2.5}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                >
                    <Path d="M20 36h10m-5-5v10M170 24h8m-4-4v8" stroke={paint.faint} />
                    {SCENES[name](paint)}
                </G>
            </Svg>
        </View>
    );
}

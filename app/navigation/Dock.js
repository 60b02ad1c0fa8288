import { StyleSheet, View } from 'react-native';
import { Touch } from '../components/buttons/index.js';
import { BayText, BrandWash, Icon, pageColumn } from '../components/common/index.js';
import { themed } from '../utils/themed.js';
import { growth, radius, size, space } from '../utils/tokens.js';

const RAISED_SIDE = size.button + 2 * space.xs;

/** The tab bar, with the raised round button that starts a receipt. */
export function Dock({ state, descriptors, navigation, insets }) {
    const styles = useStyles();

    function open(route) {
        const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
        if (!event.defaultPrevented) navigation.navigate(route.name, route.params);
    }

    return (
        <View style={[styles.dock, { paddingBottom: insets.bottom }]}>
            <View role="tablist" aria-label="Main" style={styles.tabs}>
                {state.routes.map((route, place) => (
                    <DockTab
                        key={route.key}
                        {...descriptors[route.key].options}
                        active={place === state.index}
                        onPress={() => open(route)}
                    />
                ))}
            </View>
        </View>
    );
}

function DockTab({ title, icon, raised, active, onPress }) {
    const styles = useStyles();
    const tone = active ? 'brand' : 'muted';
    return (
        <Touch
            role="tab"
            label={title}
            aria-selected={active}
            onPress={onPress}
            style={[styles.tab, raised && styles.wideTab]}
        >
            {raised ? (
                <View style={styles.ring}>
                    <BrandWash style={styles.disc}>
                        <Icon name={icon} size={space.xxxl} tone="onBrand" />
                    </BrandWash>
                </View>
            ) : (
                <View style={[styles.berth, active && styles.activeBerth]}>
                    <Icon name={active ? icon : `${icon}-outline`} tone={tone} />
                </View>
            )}
            <BayText
                variant="micro"
                tone={tone}
                numberOfLines={1}
                maxFontSizeMultiplier={growth.tight}
                adjustsFontSizeToFit
            >
                {title}
            </BayText>
        </Touch>
    );
}

const useStyles = themed((colors) =>
    StyleSheet.create({
        dock: {
            backgroundColor: colors.card,
            borderTopWidth: StyleSheet.hairlineWidth,
            borderColor: colors.line,
        },
        tabs: { ...pageColumn, flexDirection: 'row' },
        tab: {
            flex: 1,
            alignItems: 'center',
            gap: space.hair,
            paddingVertical: space.sm,
            paddingHorizontal: space.hair,
        },
        wideTab: { flex: 1.3 },
        berth: {
            width: size.target + space.xs,
            height: space.xxxl,
            borderRadius: radius.lg,
            alignItems: 'center',
            justifyContent: 'center',
            backgroundColor: colors.card,
        },
        activeBerth: { backgroundColor: colors.tones.brand.tint },
        ring: {
            width: RAISED_SIDE,
            height: RAISED_SIDE,
            marginTop: space.xxxl - RAISED_SIDE,
            padding: space.xs,
            borderRadius: radius.pill,
            backgroundColor: colors.card,
        },
        disc: {
            flex: 1,
            alignItems: 'center',
            justifyContent: 'center',
            borderRadius: size.button / 2,
            boxShadow: colors.glow,
        },
    }),
);

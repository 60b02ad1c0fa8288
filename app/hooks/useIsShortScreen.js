import { useWindowDimensions } from 'react-native';

const ROOMY_HEIGHT = 680;

/** Whether a small phone or large text leaves so few lines of room that decoration should give way. */
export function useIsShortScreen() {
    const { height, fontScale } = useWindowDimensions();
    return height / fontScale < ROOMY_HEIGHT;
}

import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDevice } from '../contexts/DeviceContext.js';
import { RESUME_KEY } from '../store/Shift.js';

// Resuming saves a few taps, and is not worth an error when the disk is full.
const doWithout = () => {};

/** On a stage's first screen: goes on to where the user was when the app was closed. */
export function useResume() {
    const { storage } = useDevice();
    const navigation = useNavigation();
    useEffect(() => {
        async function resume() {
            const point = JSON.parse(await storage.getItem(RESUME_KEY));
            if (point?.until < Date.now()) await storage.removeItem(RESUME_KEY);
            else if (point) navigation.navigate(point.name, point.params);
        }
        resume().catch(doWithout);
    }, [storage, navigation]);
}

/** Makes this screen, with these route `params`, the place to resume at until it is left or the time `until`. */
export function useResumePoint(params, until) {
    const { storage } = useDevice();
    const navigation = useNavigation();
    const point = JSON.stringify({ name: useRoute().name, params, until });
    useEffect(() => {
        storage.setItem(RESUME_KEY, point).catch(doWithout);
        return navigation.addListener('beforeRemove', () => storage.removeItem(RESUME_KEY).catch(doWithout));
    }, [storage, navigation, point]);
}

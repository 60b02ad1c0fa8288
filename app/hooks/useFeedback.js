import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useCallback, useEffect } from 'react';
import complete from '../assets/sounds/complete.wav';
import counted from '../assets/sounds/counted.wav';
import error from '../assets/sounds/error.wav';
import over from '../assets/sounds/over.wav';
import { usePreference } from './usePreference.js';

const SOUNDS = { counted, complete, over, error };

const VIBRATIONS = {
    counted: () => impactAsync(ImpactFeedbackStyle.Heavy),
    complete: () => notificationAsync(NotificationFeedbackType.Success),
    over: () => notificationAsync(NotificationFeedbackType.Warning),
    error: () => notificationAsync(NotificationFeedbackType.Error),
};

// The scan is stored by now and the screen says so; a speaker or motor that fails must not undo that.
const carryOn = () => {};

let players = null;

/** Loads the sounds once for the app's life. Each has two players that take turns, so fast beeps overlap. */
function loadedPlayers() {
    if (!players) {
        setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }).catch(carryOn);
        const load = (source) => createAudioPlayer(source, { keepAudioSessionActive: true });
        players = new Map(
            Object.entries(SOUNDS).map(([name, source]) => [name, [load(source), load(source)]]),
        );
    }
    return players;
}

/** iOS seeks on another thread than it plays on, and its `play` throws during a call. */
async function play(name) {
    const [player] = loadedPlayers().get(name).reverse();
    await player.seekTo(0);
    player.play();
}

/** Gives `signal(name)`, which sounds and vibrates `counted`, `complete`, `over` or `error`. */
export function useFeedback() {
    const [sound] = usePreference('sound');
    const [vibration] = usePreference('vibration');

    useEffect(() => {
        if (sound) loadedPlayers();
    }, [sound]);

    return useCallback(
        (name) => {
            if (sound) play(name).catch(carryOn);
            if (vibration) VIBRATIONS[name]().catch(carryOn);
        },
        [sound, vibration],
    );
}

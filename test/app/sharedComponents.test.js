import { NavigationContainer } from '@react-navigation/native';
import { ActionButton } from '@tallybay/app/components/buttons/index.js';
import { BayText, SafetyNet } from '@tallybay/app/components/common/index.js';
import {
    LayerHost,
    QuestionProvider,
    Sheet,
    ToastProvider,
    useConfirm,
    useToast,
} from '@tallybay/app/components/modals/index.js';
import { DeviceContext } from '@tallybay/app/contexts/DeviceContext.js';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

jest.useFakeTimers();

async function show(content) {
    const crashReporter = { report: jest.fn() };
    render(
        <SafeAreaInsetsContext value={{ top: 47, bottom: 34, left: 0, right: 0 }}>
            <DeviceContext value={{ crashReporter }}>
                <SafetyNet crashReporter={crashReporter}>
                    <ToastProvider>
                        <QuestionProvider>
                            <NavigationContainer>
                                <LayerHost>{content}</LayerHost>
                            </NavigationContainer>
                        </QuestionProvider>
                    </ToastProvider>
                </SafetyNet>
            </DeviceContext>
        </SafeAreaInsetsContext>,
    );
    await act(async () => {});
    return crashReporter;
}

const tap = (name) => act(async () => void fireEvent.press(screen.getByRole('button', { name })));

function SheetThatAsks() {
    const [open, setOpen] = useState(true);
    const confirm = useConfirm();
    const toast = useToast();
    const link = async () =>
        toast((await confirm({ title: 'Overwrite?', confirmLabel: 'Overwrite' })) ? 'Linked' : 'Kept');
    return (
        <Sheet visible={open} title="Unknown code" onClose={() => setOpen(false)}>
            <ActionButton label="Link" onPress={link} />
        </Sheet>
    );
}

test('a button ignores taps until its work is done', async () => {
    let finish;
    const save = jest.fn(() => new Promise((resolve) => (finish = resolve)));
    await show(<ActionButton label="Save" onPress={save} />);

    await tap('Save');
    await tap('Save');
    expect(save).toHaveBeenCalledTimes(1);

    await act(async () => finish());
    await tap('Save');
    expect(save).toHaveBeenCalledTimes(2);
});

test('a button does not spin while its question waits for an answer', async () => {
    await show(<SheetThatAsks />);
    await tap('Link');

    expect(screen.getByLabelText('Link', { includeHiddenElements: true })).not.toBeBusy();
});

test('a button whose work fails says so and reports it', async () => {
    const failure = new Error('Disk full');
    const { report } = await show(<ActionButton label="Save" onPress={() => Promise.reject(failure)} />);
    await tap('Save');
    expect(screen.getByText(/That did not work/)).toBeOnTheScreen();
    expect(report).toHaveBeenCalledWith(failure);
});

test('a question and a toast both show over an open sheet', async () => {
    await show(<SheetThatAsks />);
    await tap('Link');
    expect(screen.queryByText('Unknown code')).toBeNull();

    await tap('Overwrite');
    expect(screen.getByText('Linked')).toBeOnTheScreen();
    expect(screen.getByText('Unknown code')).toBeOnTheScreen();
});

test('the system’s way back closes the question first and then the sheet', async () => {
    const listeners = new Set();
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
    });
    const goBackFrom = (words) =>
        act(async () =>
            Platform.OS === 'android'
                ? [...listeners].at(-1)()
                : fireEvent(screen.getByText(words), 'accessibilityEscape'),
        );
    await show(<SheetThatAsks />);
    await tap('Link');

    await goBackFrom('Overwrite?');
    expect(screen.getByText('Kept')).toBeOnTheScreen();
    await goBackFrom('Link');
    expect(screen.queryByText('Unknown code')).toBeNull();
});

test('an error in drawing is reported, and Restart brings the app back', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    let broken = true;
    function Fragile() {
        if (broken) throw new Error('Broken');
        return <BayText>Receipts</BayText>;
    }
    const { report } = await show(<Fragile />);
    expect(report).toHaveBeenCalledTimes(1);

    broken = false;
    await tap('Restart');
    expect(screen.getByText('Receipts')).toBeOnTheScreen();
});

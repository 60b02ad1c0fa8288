import { HandheldInput } from '@tallybay/app/components/capture/HandheldInput.js';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));
jest.useFakeTimers();

const EARLIER = 'A1\n'.repeat(10);

test.each([
    ['takes effect', ''],
    ['is dropped', EARLIER],
])('a scan counts once if the field’s clear() %s', (_, left) => {
    const onScan = jest.fn();
    render(<HandheldInput onScan={onScan} maxLength={8} />);
    const field = screen.getByLabelText('Handheld scanner');

    fireEvent.changeText(field, EARLIER);
    act(() => jest.advanceTimersByTime(1000));
    fireEvent.changeText(field, `${left}A1\n`);

    expect(onScan.mock.calls.flat()).toEqual(Array(11).fill('A1'));
});

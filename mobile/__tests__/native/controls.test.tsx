import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import PeriodCalendar from '../../src/features/history/components/PeriodCalendar';
import {
  AppText,
  Dialog,
  PushButton,
  SearchField,
} from '../../src/shared/components';

const NOTE = 'K-31 يجب أن يفتح بعد K-32';
const NO_INSETS = { top: 0, bottom: 0, left: 0, right: 0 };

jest.useFakeTimers();
beforeEach(() => {
  jest.clearAllTimers();
  jest.advanceTimersByTime(60_000);
});

function touch(name, { y = 100, after = 150 } = {}) {
  jest.advanceTimersByTime(after);
  const finger = { pageX: 100, pageY: y };
  fireEvent.press(screen.getByRole('button', { name }), {
    nativeEvent: { ...finger, changedTouches: [finger] },
  });
}

function ShrinkingList() {
  const [rows, setRows] = useState(['A', 'B', 'C', 'D', 'E']);
  return rows.map(row => (
    <PushButton
      key={row}
      label={row}
      onPress={() => setRows(rows.filter(other => other !== row))}
    />
  ));
}

const labels = () =>
  screen
    .getAllByRole('button')
    .map(button => button.props.accessibilityLabel)
    .join('');

test('a row that moves under a double tap ignores it, but takes a later tap, one elsewhere, or a screen reader’s', () => {
  render(<ShrinkingList />);
  touch('A');
  touch('B', { y: 110 });
  expect(labels()).toBe('BCDE');
  touch('B', { after: 400 });
  touch('D', { y: 148 });
  expect(labels()).toBe('CE');
  fireEvent.press(screen.getByRole('button', { name: 'E' }), {
    nativeEvent: {},
  });
  expect(labels()).toBe('C');
});

test('a button takes quick taps in a row, unless the first changed what it does', () => {
  const onPress = jest.fn();
  render(<PushButton label="Close" onPress={onPress} />);
  touch('Close');
  touch('Close');
  screen.rerender(<PushButton label="Open" onPress={onPress} />);
  touch('Open');
  expect(onPress).toHaveBeenCalledTimes(2);
});

test('Android’s Back closes a dialog', () => {
  const onClose = jest.fn();
  render(
    <SafeAreaInsetsContext value={NO_INSETS}>
      <Dialog visible icon="warning" title="Sure?" onClose={onClose} />
    </SafeAreaInsetsContext>,
  );
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a note that starts with a code reaches native text and fields with a mark, which is never saved', () => {
  const onChangeText = jest.fn();
  render(
    <>
      <AppText testID="note">{NOTE}</AppText>
      <SearchField label="Note" value={NOTE} onChangeText={onChangeText} />
    </>,
  );
  const field = screen.getByLabelText('Note');
  expect(screen.getByTestId('note').children).toEqual([`\u200f${NOTE}`]);
  expect(field.props.value).toBe(`\u200f${NOTE}`);
  fireEvent.changeText(field, `${field.props.value}!`);
  expect(onChangeText).toHaveBeenCalledWith(`${NOTE}!`);
});

test('the calendar picks a day without spelling out dates, which Hermes cannot read back', () => {
  const spelling = jest.spyOn(
    Object.getPrototypeOf(new Date()),
    'toLocaleString',
  );
  const onChange = jest.fn();
  const to = new Date(2025, 2, 20).toISOString();
  render(<PeriodCalendar period={{ to }} onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: '12' }));

  const [change] = onChange.mock.lastCall;
  expect(change({}).from).toBe(new Date(2025, 2, 12).toISOString());
  expect(spelling).not.toHaveBeenCalled();
  spelling.mockRestore();
});

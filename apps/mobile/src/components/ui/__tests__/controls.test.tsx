import { describe, expect, it, jest } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { useState } from 'react';
import { renderUi } from '@/testing/renderUi';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { MultiChoiceChips } from '../ChoiceChips';
import { CodeBoxes } from '../CodeBoxes';
import { IconButton } from '../IconButton';
import { ProgressBar } from '../ProgressBar';
import { Stepper } from '../Stepper';
import { SwitchRow } from '../SwitchRow';

describe('Button', () => {
  it('is pressed with a haptic', () => {
    const onPress = jest.fn();
    renderUi(<Button label="Save" onPress={onPress} />);
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    expect(onPress.mock.calls).toEqual([[]]);
    expect(impactAsync).toHaveBeenCalled();
  });

  it.each([{ busy: true }, { disabled: true }])('rests when %j', (state) => {
    const onPress = jest.fn();
    renderUi(<Button label="Save" onPress={onPress} {...state} />);
    const button = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(button);
    expect(onPress).not.toHaveBeenCalled();
    expect(button).toBeDisabled();
  });
});

it.each([
  [0, null],
  [3, '3'],
  [100, '99+'],
])('a count of %i has the badge %s', (count, badge) => {
  renderUi(
    <IconButton icon="bell" label="Bell" count={count} onPress={jest.fn()} />,
  );
  expect(screen.queryByText(/\d/)?.children.join('') ?? null).toBe(badge);
});

it('a switch row says its state and asks for the other', () => {
  const onChange = jest.fn();
  renderUi(<SwitchRow title="Streaks" value onChange={onChange} />);
  fireEvent.press(
    screen.getByRole('switch', { name: 'Streaks', checked: true }),
  );
  expect(onChange).toHaveBeenCalledWith(false);
});

it('chips keep the order in which they were picked', () => {
  const onChange = jest.fn();
  const choices = ['arts', 'tech'].map((value) => ({ value, label: value }));
  renderUi(
    <MultiChoiceChips
      label="Tags"
      choices={choices}
      values={['tech']}
      onChange={onChange}
    />,
  );
  fireEvent.press(screen.getByRole('checkbox', { name: 'arts' }));
  fireEvent.press(screen.getByRole('checkbox', { name: 'tech' }));
  expect(onChange.mock.calls).toEqual([[['tech', 'arts']], [[]]]);
});

it('a stepper stops at its limit', () => {
  function Radius() {
    const [km, setKm] = useState(48);
    return (
      <Stepper
        label="Radius"
        value={km}
        min={5}
        max={50}
        step={5}
        onChange={setKm}
      />
    );
  }
  renderUi(<Radius />);
  fireEvent.press(screen.getByRole('button', { name: 'Radius: more' }));
  expect(screen.getByText('50')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Radius: more' })).toBeDisabled();
});

it.each([
  '123456',
  ' 123 456 ',
  'Your code is 123-456.',
  '１２３４５６',
  '1234567',
])('code boxes read %j as six digits', (pasted) => {
  const onChange = jest.fn();
  renderUi(<CodeBoxes label="Code" value="" onChange={onChange} />);
  fireEvent.changeText(screen.getByLabelText('Code'), pasted);
  expect(onChange).toHaveBeenCalledWith('123456');
});

it.each([
  ['Maya de la Ortiz', 'MO'],
  ['élodie', 'É'],
  ['🌟 Sam', 'S'],
  ['𠮷田', '𠮷'],
  ['🌟', '?'],
])('the avatar of %s shows %s', (displayName, initials) => {
  renderUi(<Avatar person={{ id: 'a', displayName }} />);
  expect(
    screen.getByText(initials, { includeHiddenElements: true }),
  ).toBeTruthy();
});

it.each([
  [0.5, 50],
  [3, 100],
  [NaN, 0],
])('progress of %d is %i percent', (value, now) => {
  renderUi(<ProgressBar label="Goal" value={value} />);
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now });
});

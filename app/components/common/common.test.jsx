import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { View } from 'react-native';
import { press } from '../../testing/press';
import { renderScreen } from '../../testing/renderScreen';
import Button from './Button';
import ConfirmDialog from './ConfirmDialog';
import IconButton from './IconButton';
import { useBeneathOverlays } from './overlayStack';
import Sheet from './Sheet';
import TapShield from './TapShield';
import Text from './Text';
import TextField from './TextField';
import UserText from './UserText';

jest.useFakeTimers();

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const tapAt = (name, pageY) =>
  fireEvent.press(screen.getByRole('button', { name }), { nativeEvent: { pageX: 100, pageY } });

test('a second tap is lost only on the same spot, also when the answer is slow', async () => {
  const acted = [];
  function Requests() {
    const [names, setNames] = useState(['a', 'b']);
    function approve(name) {
      acted.push(name);
      setTimeout(() => setNames((all) => all.filter((one) => one !== name)), 2000);
    }
    return (
      <>
        {names.map((name) => (
          <Button key={name} label={name} onPress={() => approve(name)} />
        ))}
        <IconButton repeats icon="plus" label="more" onPress={() => acted.push('more')} />
        <TapShield />
      </>
    );
  }
  await renderScreen(Requests);

  tapAt('a', 100);
  await pass(400);
  tapAt('a', 110);
  await pass(1700);
  tapAt('b', 100);
  expect(acted).toEqual(['a']);

  tapAt('more', 144);
  tapAt('more', 144);
  await pass(600);
  tapAt('b', 100);
  expect(acted).toEqual(['a', 'more', 'more', 'b']);
});

test('line breaks push nothing away, and no word is lost', async () => {
  const ladder = Array.from({ length: 50 }, (_, index) => index).join('\u2028');
  await renderScreen(() => (
    <>
      <UserText testID="gaps" text={`위${'\n \r\n'.repeat(49)}아래`} />
      <UserText testID="ladder" text={ladder} />
      <Text testID="title">{ladder}</Text>
    </>
  ));
  const linesOf = (id) => screen.getByTestId(id).children[0].split('\n');
  expect(linesOf('gaps').map((line) => line.trim())).toEqual(['위', '', '아래']);
  expect(linesOf('title')).toEqual(['0', '1', expect.stringMatching(/^2 3 .* 49$/)]);
  expect(linesOf('ladder')).toHaveLength(8);
  press('Show all');
  expect(linesOf('ladder')).toHaveLength(50);
});

test('a screen reader reaches only the top one of a screen, a sheet and its question', async () => {
  function Page() {
    const [open, setOpen] = useState(false);
    return (
      <View {...useBeneathOverlays()}>
        <Button label="page" onPress={() => setOpen(true)} />
        <Sheet unsaved visible={open} title="sheet" onClose={() => setOpen(false)} />
      </View>
    );
  }
  const reachable = () =>
    screen.getAllByText(/^(page|sheet|Discard)$/).map(({ children }) => children[0]);
  await renderScreen(Page);
  press('page');
  expect(reachable()).toEqual(['sheet']);
  fireEvent.press(screen.getAllByRole('button', { name: 'Close' }).at(-1));
  expect(reachable()).toEqual(['Discard']);
  press('Discard');
  expect(reachable()).toEqual(['page']);
});

const pressEvery = (name) =>
  screen.getAllByRole('button', { name }).forEach((button) => fireEvent.press(button));

test('a sheet takes no edit and cannot be closed while it is being submitted', async () => {
  function Page() {
    const [text, setText] = useState('sent');
    const [saving, setSaving] = useState(false);
    function save() {
      setSaving(true);
      setTimeout(() => setSaving(false), 5000);
    }
    return (
      <Sheet visible unsaved footer={<Button label="Save" loading={saving} onPress={save} />}>
        <TextField label="Note" value={text} onChangeText={setText} />
      </Sheet>
    );
  }
  const field = () => screen.getByLabelText('Note');
  await renderScreen(Page);
  press('Save');
  fireEvent.changeText(field(), 'typed on');
  pressEvery('Close');
  expect(field()).toHaveDisplayValue('sent');
  expect(screen.queryByText('Discard')).toBeNull();

  await pass(5000);
  fireEvent.changeText(field(), 'typed on');
  expect(field()).toHaveDisplayValue('typed on');
});

test('a dialog cannot be cancelled once its request has left', async () => {
  const onClose = jest.fn();
  await renderScreen(() => <ConfirmDialog visible loading title="Delete?" onClose={onClose} />);
  pressEvery(/Cancel|Close/);
  expect(onClose).not.toHaveBeenCalled();
});

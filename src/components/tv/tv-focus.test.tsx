import { render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Platform } from 'react-native';

import { createNativeRemoteControl } from '@/services/native/native-remote-control';
import { ServicesContext } from '@/services/services-context';

import {
  emitKeyEvent,
  flushFocus,
  getFocusedLabel,
  holdOk,
  pressBack,
  pressOk,
  selectControl,
} from '../../../tests/support/native-remote';
import { FocusScope } from './focus-scope';
import { TvButton } from './tv-button';
import { TvDialog } from './tv-dialog';
import { TvIconButton } from './tv-icon-button';
import { useRemoteKeys } from './use-remote-control';

function SampleScreen({ onPress = () => {}, onKey = () => {} }) {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [isRemoved, setIsRemoved] = useState(false);
  useRemoteKeys(onKey);
  return (
    <>
      <FocusScope isActive={!isDialogOpen}>
        <TvButton label="Open" onPress={() => setIsDialogOpen(true)} />
        <TvButton label="Preferred" hasPreferredFocus onPress={onPress} />
        {!isRemoved && <TvButton label="Remove" onPress={() => setIsRemoved(true)} />}
      </FocusScope>
      {isDialogOpen && (
        <TvDialog
          title="Title"
          message="Message"
          confirmLabel="Confirm"
          onConfirm={() => {}}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

async function renderOnTv(content) {
  jest.useFakeTimers();
  render(
    <ServicesContext value={{ formFactor: 'tv', remoteControl: createNativeRemoteControl() }}>
      {content}
    </ServicesContext>,
  );
  await flushFocus();
}

function renderSampleScreen(props = {}) {
  return renderOnTv(<SampleScreen {...props} />);
}

test('focuses the preferred control', async () => {
  await renderSampleScreen();

  expect(getFocusedLabel()).toBe('Preferred');
});

test('calls onPress once for one OK press', async () => {
  const onPress = jest.fn();
  await renderSampleScreen({ onPress });

  await pressOk();

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('reports a disabled icon button as disabled', async () => {
  await renderOnTv(<TvIconButton icon="chevron-back" label="Previous" isDisabled onPress={() => {}} />);

  expect(screen.getByLabelText('Previous')).toBeDisabled();
});

test('moves focus to the preferred control when the focused one unmounts', async () => {
  await renderSampleScreen();

  await selectControl(screen.getByLabelText('Remove'));

  expect(getFocusedLabel()).toBe('Preferred');
});

test('confines focus to an open dialog', async () => {
  await renderSampleScreen();

  await selectControl(screen.getByLabelText('Open'));

  expect(getFocusedLabel()).toBe('Cancel');
  expect(screen.getByLabelText('Preferred')).toHaveProp('focusable', false);
});

test('restores focus when Back closes a dialog', async () => {
  await renderSampleScreen();
  await selectControl(screen.getByLabelText('Open'));

  await pressBack();

  expect(getFocusedLabel()).toBe('Open');
});

test('reports a long OK press once', async () => {
  const onKey = jest.fn();
  await renderSampleScreen({ onKey });

  await holdOk();

  expect(onKey.mock.calls).toEqual([['long_select']]);
});

test('reports a swipe as an arrow key', async () => {
  const onKey = jest.fn();
  await renderSampleScreen({ onKey });

  await emitKeyEvent('swipeLeft');

  expect(onKey.mock.calls).toEqual([['left']]);
});

test('reports Menu on Android TV only, because it is Back on tvOS', async () => {
  const onKey = jest.fn();
  await renderSampleScreen({ onKey });

  await emitKeyEvent('menu');

  expect(onKey.mock.calls).toEqual(Platform.OS === 'android' ? [['menu']] : []);
});

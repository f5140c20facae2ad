import { render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { MissingSettingsScreen } from './missing-settings-screen';

test('names each missing setting', async () => {
  render(
    <SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: 0, right: 0 }}>
      <MissingSettingsScreen missingNames={['FIREBASE_API_KEY', 'FIREBASE_PROJECT_ID']} />
    </SafeAreaInsetsContext>,
  );

  expect((await screen.findAllByText(/^FIREBASE_/)).map((text) => text.props.children)).toEqual([
    'FIREBASE_API_KEY',
    'FIREBASE_PROJECT_ID',
  ]);
});

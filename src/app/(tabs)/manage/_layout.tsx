import { Stack } from 'expo-router';

/** A reload or a deep link keeps the Manage screen below the requested one. */
export const unstable_settings = { anchor: 'index' };

export default function ManageLayout() {
  return <Stack screenOptions={{ headerShown: false }} />;
}

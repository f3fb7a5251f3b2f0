import { GRADIENTS } from '@vieira/core';
import { LinearGradient } from 'expo-linear-gradient';
import { createElement } from 'react';
import { StyleSheet } from 'react-native';
import { createFakeQrScanner, type FakeQrScanner } from '../fakes/createFakeQrScanner';

/** Shows a gradient in place of the camera image. Codes arrive through `scanCode`. */
export function createBrowserQrScanner(): FakeQrScanner {
  return createFakeQrScanner(
    createElement(LinearGradient, { colors: GRADIENTS.purple, style: StyleSheet.absoluteFill }),
  );
}

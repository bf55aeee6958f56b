import { Platform } from 'react-native';

// Below React Native 0.87, or with no version at all, react-native-gifted-charts requires a native
// gradient package that has no web build. From 0.87 it uses its own gradient.
Object.assign(Platform, { constants: { reactNativeVersion: { major: 0, minor: 87, patch: 0 } } });

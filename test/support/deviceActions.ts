import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, DeviceEventEmitter, Modal, Platform } from 'react-native';
import { advanceTime } from './actions';

/** Returns the frontmost native view that handles `eventPropName`. */
function getFrontmostView(eventPropName) {
  return screen.root
    .findAll(node => typeof node.type === 'string' && node.props[eventPropName])
    .at(-1);
}

/** Android sends Back to an open modal, and otherwise to the app's listeners. */
function pressAndroidBack() {
  const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
  act(() => {
    if (modal) {
      modal.props.onRequestClose();
    } else {
      DeviceEventEmitter.emit('hardwareBackPress');
    }
  });
}

/** Android Back, or the VoiceOver escape gesture on iOS. */
export async function dismissOverlay() {
  if (Platform.OS === 'android') {
    pressAndroidBack();
  } else {
    fireEvent(getFrontmostView('onAccessibilityEscape'), 'accessibilityEscape');
  }
  await advanceTime();
}

/** Android Back, or the edge swipe on iOS, which a screen with `preventNativeDismiss` cancels. */
export async function navigateBack() {
  if (Platform.OS === 'android') {
    pressAndroidBack();
  } else {
    const { props } = getFrontmostView('onNativeDismissCancelled');
    const handler = props.preventNativeDismiss ? props.onNativeDismissCancelled : props.onDismissed;
    act(() => handler({ nativeEvent: { dismissCount: 1 } }));
  }
  await advanceTime();
}

/** Sets the clock without running timers, as when the app is suspended, and resumes the app. */
export async function returnToForeground(date) {
  jest.setSystemTime(date);
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  act(() => {
    calls.forEach(([eventName, listener], index) => {
      const isSubscribed = results[index].value.remove.mock.calls.length === 0;
      if (eventName === 'change' && isSubscribed) {
        listener('active');
      }
    });
  });
  await advanceTime();
}

/** Returns what the screen reader was asked to speak while `action` ran. */
export async function recordAnnouncements(action) {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
  announce.mockClear();
  await action();
  return announce.mock.calls.map(([message]) => message);
}

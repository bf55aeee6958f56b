import { nativeDatePicker, nativeLocalize } from './support/nativeModules';
import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { datePicker } from '../../src/services/native/datePicker';
import { toPickerDates } from '../../src/services/native/pickerDates';

const MARCH_5_IN_TOKYO = Date.parse('2026-03-05T01:00:00+09:00');

function formatDay(instant, timeZone = 'Asia/Tokyo') {
  return new Date(instant).toLocaleDateString('sv-SE', { timeZone });
}

beforeEach(() => nativeLocalize.getTimeZone.mockReturnValue('Asia/Tokyo'));

describe('toPickerDates', () => {
  test.each(['Pacific/Pago_Pago', 'Europe/London', 'Pacific/Auckland', 'Pacific/Kiritimati'])(
    'returns an instant on the requested day in %s',
    timeZone => {
      nativeLocalize.getTimeZone.mockReturnValue(timeZone);
      expect(formatDay(toPickerDates({ value: '2026-03-29' }).value, timeZone)).toBe('2026-03-29');
    },
  );

  test('sets no limit without maximumDay', () => {
    expect(toPickerDates({ value: '2026-03-10' })).not.toHaveProperty('maximumDate');
  });

  test('clamps value to maximumDay', () => {
    const { value } = toPickerDates({ value: '2026-03-11', maximumDay: '2026-03-10' });
    expect(formatDay(value)).toBe('2026-03-10');
  });
});

if (Platform.OS === 'android') {
  describe('dialog', () => {
    const request = { value: '2026-03-01', maximumDay: '2026-03-10' };

    test('opens on the requested day with its limit', async () => {
      nativeDatePicker.open.mockResolvedValue({ action: 'dismissedAction' });
      await datePicker.pickDay(request);
      const [{ value, maximumDate }] = nativeDatePicker.open.mock.calls[0];
      expect([formatDay(value), formatDay(maximumDate)]).toEqual(['2026-03-01', '2026-03-10']);
    });

    test('resolves with the chosen day in the system time zone', async () => {
      nativeDatePicker.open.mockResolvedValue({
        action: 'dateSetAction',
        timestamp: MARCH_5_IN_TOKYO,
      });
      expect(await datePicker.pickDay(request)).toBe('2026-03-05');
    });

    test('resolves with null when the user cancels', async () => {
      nativeDatePicker.open.mockResolvedValue({ action: 'dismissedAction' });
      expect(await datePicker.pickDay(request)).toBeNull();
    });

    test('ignores a second call while it is open', async () => {
      nativeDatePicker.open.mockResolvedValue({
        action: 'dateSetAction',
        timestamp: MARCH_5_IN_TOKYO,
      });
      const days = await Promise.all([datePicker.pickDay(request), datePicker.pickDay(request)]);
      expect(days).toEqual(['2026-03-05', null]);
    });

    test('rejects on a native failure, and can open again', async () => {
      nativeDatePicker.open.mockRejectedValue(new Error('no activity'));
      await expect(datePicker.pickDay(request)).rejects.toThrow('no activity');
      await expect(datePicker.pickDay(request)).rejects.toThrow('no activity');
    });
  });
} else {
  describe('inline control', () => {
    function renderControl(onChange = jest.fn()) {
      render(
        <datePicker.Control
          value="2026-03-01"
          maximumDay="2026-03-10"
          colorScheme="dark"
          accentColor="#B9A2FC"
          onChange={onChange}
        />,
      );
      return screen.root.props;
    }

    test('shows the requested day with its limit', () => {
      const { date, maximumDate } = renderControl();
      expect([formatDay(date), formatDay(maximumDate)]).toEqual(['2026-03-01', '2026-03-10']);
    });

    test("draws a calendar in the app's theme", () => {
      expect(renderControl()).toMatchObject({
        mode: 'date',
        displayIOS: 'inline',
        themeVariant: 'dark',
        accentColor: '#B9A2FC',
      });
    });

    test('reports the chosen day in the system time zone', () => {
      const onChange = jest.fn();
      const nativeProps = renderControl(onChange);
      act(() => nativeProps.onChange({ nativeEvent: { timestamp: MARCH_5_IN_TOKYO } }));
      expect(onChange).toHaveBeenCalledWith('2026-03-05');
    });
  });
}

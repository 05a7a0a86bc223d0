import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDateTimePicker } from '@/components/ui/NativeDateTimePicker';
import { PALETTES } from '@/constants/palettes';
import { PaletteContext } from '@/contexts/PaletteContext';

import { testOnAndroid } from '../support/android-back';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PICKED_DATE = new Date('2027-03-09T00:00');

afterEach(() => jest.clearAllMocks());

function createPicker(onChange = jest.fn()) {
  return (
    <PaletteContext value={PALETTES.light}>
      <NativeDateTimePicker mode="date" value={new Date('2027-03-02T00:00')} onChange={onChange} onClose={jest.fn()} />
    </PaletteContext>
  );
}

test('reports the picked date', async () => {
  const onChange = jest.fn();
  await render(createPicker(onChange));
  const [props] = jest.mocked(Platform.OS === 'android' ? DateTimePickerAndroid.open : DateTimePicker).mock.calls[0]!;

  props.onValueChange?.({ nativeEvent: { timestamp: PICKED_DATE.getTime(), utcOffset: 0 } }, PICKED_DATE);

  expect(onChange).toHaveBeenCalledWith(PICKED_DATE);
});

testOnAndroid('a render with new callbacks does not open the dialog again', async () => {
  const { rerender } = await render(createPicker());

  await rerender(createPicker());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

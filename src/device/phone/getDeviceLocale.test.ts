import { createNativeStub } from '../../../test/phone/createNativeStub';
import { getDeviceLocale } from './getDeviceLocale';

jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'de-AT' }, { languageTag: 'en-US' }],
  uses24HourClock: () => true,
}));

test('combines the preferred language with the clock format and the first weekday', () => {
  expect(getDeviceLocale(createNativeStub({ getFirstWeekday: () => 1 }))).toEqual({
    languageTag: 'de-AT',
    uses24HourClock: true,
    firstWeekday: 1,
  });
});

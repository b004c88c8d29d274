import { createNativeStub } from '../../../test/phone/createNativeStub';
import { createBilling } from './createBilling';
import { createWidgetStore } from './createWidgetStore';

const CHECK_IN = {
  id: '3f0c1a52-7d0e-4b7a-9c55-0d2f6f1f8a11',
  mood: 4,
  at: 1_800_000_000_000,
  utcOffset: -300,
};

test.each([true, false])(
  'offers the Plus widgets when billing availability is %s',
  async (isAvailable) => {
    const nativeWidgets = createNativeStub();

    await createWidgetStore(nativeWidgets, { isAvailable }).writeSnapshot({ version: 1 });

    expect(nativeWidgets.writeSnapshot).toHaveBeenCalledWith('{"version":1}', isAvailable);
  },
);

test('lists the valid check-ins beside corrupt ones', async () => {
  const documents = ['{"id":', JSON.stringify({ ...CHECK_IN, mood: 0 }), JSON.stringify(CHECK_IN)];
  const nativeWidgets = createNativeStub({ listCheckIns: async () => documents });

  const checkIns = await createWidgetStore(nativeWidgets, createBilling(null)).listCheckIns();

  expect(checkIns).toEqual([CHECK_IN]);
});

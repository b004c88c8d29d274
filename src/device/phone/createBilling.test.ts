import { createNativeEvent, createNativeStub } from '../../../test/phone/createNativeStub';
import { createBilling } from './createBilling';

const ENTITLEMENT_END = 1_800_000_000_000;

test('is unavailable and has no entitlement without the native module', async () => {
  const billing = createBilling(null);

  expect(billing.isAvailable).toBe(false);
  expect(await billing.getCurrentEntitlement()).toEqual({ plusActive: false, expiresAt: null });
  await expect(billing.purchase()).rejects.toThrow('unavailable');
});

test('observes transactions from launch, before any subscriber', () => {
  const nativeBilling = createNativeStub();

  createBilling(nativeBilling);

  expect(nativeBilling.startObservingTransactions).toHaveBeenCalledTimes(1);
});

test("returns the store's price and period", async () => {
  const price = { displayPrice: '2,99 €', period: 'month' };
  const billing = createBilling(createNativeStub({ getPrice: async () => price }));

  expect(await billing.getPrice()).toEqual(price);
});

test('returns the entitlement with a completed purchase', async () => {
  const billing = createBilling(
    createNativeStub({
      purchase: async () => 'purchased',
      getEntitlementEnd: async () => ENTITLEMENT_END,
    }),
  );

  expect(await billing.purchase()).toEqual({
    status: 'purchased',
    entitlement: { plusActive: true, expiresAt: ENTITLEMENT_END },
  });
});

test.each(['cancelled', 'pending', 'failed'])('returns a %s purchase alone', async (status) => {
  const billing = createBilling(createNativeStub({ purchase: async () => status }));

  expect(await billing.purchase()).toEqual({ status });
});

test.each([null, undefined])('reads an entitlement end of %s as inactive', async (end) => {
  const billing = createBilling(createNativeStub({ getEntitlementEnd: async () => end }));

  expect(await billing.getCurrentEntitlement()).toEqual({ plusActive: false, expiresAt: null });
});

test('reads the entitlement after the store has restored it', async () => {
  let end = null;
  const billing = createBilling(
    createNativeStub({
      restore: async () => void (end = await Promise.resolve(ENTITLEMENT_END)),
      getEntitlementEnd: async () => end,
    }),
  );

  expect(await billing.restore()).toEqual({ plusActive: true, expiresAt: ENTITLEMENT_END });
});

test('forwards transaction updates until the listener unsubscribes', () => {
  const update = createNativeEvent();
  const listener = jest.fn();
  const billing = createBilling(createNativeStub({ onTransactionUpdate: update.subscribe }));
  const unsubscribe = billing.subscribe(listener);

  update.emit();
  unsubscribe();
  update.emit();

  expect(listener).toHaveBeenCalledTimes(1);
});

import { createNativeStub } from '../../../test/phone/createNativeStub';
import { createPlanModel } from './createPlanModel';

const PROMPT = { instructions: 'Plan the day', input: '{}', taskIds: ['t1'] };

test('is unsupported without the native module', async () => {
  expect(await createPlanModel(null).getAvailability()).toBe('unsupported');
});

test('returns the native availability', async () => {
  const model = createPlanModel(createNativeStub({ getAvailability: async () => 'downloading' }));

  expect(await model.getAvailability()).toBe('downloading');
});

test('passes the prompt and returns the generated JSON', async () => {
  const nativeModel = createNativeStub({ generate: async () => '{"items":[]}' });

  const json = await createPlanModel(nativeModel).generate(PROMPT, new AbortController().signal);

  expect(json).toBe('{"items":[]}');
  expect(nativeModel.generate).toHaveBeenCalledWith(expect.any(String), 'Plan the day', '{}', [
    't1',
  ]);
});

test('rejects when the model refuses', async () => {
  const model = createPlanModel(
    createNativeStub({ generate: () => Promise.reject(new Error('guardrail')) }),
  );

  await expect(model.generate(PROMPT, new AbortController().signal)).rejects.toThrow('guardrail');
});

test('cancels the native request on abort, without waiting for it', async () => {
  const nativeModel = createNativeStub({ generate: () => new Promise(() => {}) });
  const controller = new AbortController();
  const generation = createPlanModel(nativeModel).generate(PROMPT, controller.signal);

  controller.abort();

  await expect(generation).rejects.toThrow('aborted');
  expect(nativeModel.cancelGeneration).toHaveBeenCalledWith(nativeModel.generate.mock.calls[0][0]);
});

test('starts no request for a signal that is already aborted', async () => {
  const nativeModel = createNativeStub();

  const generation = createPlanModel(nativeModel).generate(PROMPT, AbortSignal.abort());

  await expect(generation).rejects.toThrow('aborted');
  expect(nativeModel.generate).not.toHaveBeenCalled();
});

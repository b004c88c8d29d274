import type { Steps } from './ParsedImport';

/** Maps the fractions that `steps` yields onto the range from `start` to `end`. */
export function* scaleSteps<Result>(
  steps: Steps<Result>,
  start: number,
  end: number,
): Steps<Result> {
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done === true) {
      return step.value;
    }
    yield start + step.value * (end - start);
  }
}

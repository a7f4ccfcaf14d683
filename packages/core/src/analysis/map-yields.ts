/** Delegates to `generator` like `yield*`, but converts each yielded value. */
export function* mapYields<Input, Output, Result>(
  generator: Generator<Input, Result>,
  convert: (value: Input) => Output,
): Generator<Output, Result> {
  let step = generator.next();
  for (; !step.done; step = generator.next()) yield convert(step.value);
  return step.value;
}

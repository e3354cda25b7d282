import { type DerivedValue, useDerivedValue, useSharedValue } from 'react-native-reanimated';

/**
 * A derived value that also depends on its own previous value. `reduce` must be a worklet.
 * Reanimated does not order `useAnimatedReaction` before its readers, so that hook would lag the sky by a frame.
 */
export function useDerivedReducer<Input, State>(
  reduce: (input: Input, previousState: State) => State,
  input: DerivedValue<Input>,
  initialState: State,
): DerivedValue<State> {
  const previous = useSharedValue({ state: initialState });

  return useDerivedValue(() => {
    const state = reduce(input.get(), previous.get().state);
    // With forceUpdate false, the change notifies no listener, and so does not run this worklet again.
    previous.modify((container) => {
      'worklet';
      container.state = state;
      return container;
    }, false);
    return state;
  });
}

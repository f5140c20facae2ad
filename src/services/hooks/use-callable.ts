import { useMutation, useQuery } from '@tanstack/react-query';

import type { CallableInput, CallableName } from '@/domain/callables';

import { useServices } from '../services-context';

/** A mutation that calls the function `name`, with haptic feedback on the result. */
export function useCallableMutation<Name extends CallableName>(name: Name) {
  const { functions, device } = useServices();
  return useMutation({
    mutationFn: (input: CallableInput<Name>) => functions.callFunction(name, input),
    onSuccess: () => device.playHaptic('success'),
    onError: () => device.playHaptic('error'),
  });
}

/** A cached query of the read-only function `name`. */
export function useCallableQuery<Name extends CallableName>(name: Name, input: CallableInput<Name>) {
  const { functions } = useServices();
  return useQuery({ queryKey: [name, input], queryFn: () => functions.callFunction(name, input) });
}

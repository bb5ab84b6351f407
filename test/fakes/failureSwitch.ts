export function createFailureSwitch<MethodName extends string>() {
  const errorByMethodName = new Map<MethodName, Error>();
  return {
    /** Makes `methodName` fail with `error` until `recoverMethod` is called. */
    failMethod(methodName: MethodName, error = new Error(`${methodName} failed`)) {
      errorByMethodName.set(methodName, error);
    },
    recoverMethod(methodName: MethodName) {
      errorByMethodName.delete(methodName);
    },
    throwIfFailing(methodName: MethodName) {
      const error = errorByMethodName.get(methodName);
      if (error) throw error;
    },
  };
}

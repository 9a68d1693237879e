// A phone has no page to close or reload, so there is nothing to warn of.
export default function useUnloadWarning() {}

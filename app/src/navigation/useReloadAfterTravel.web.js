// A browser's dates follow the device's time zone by themselves.
export default function useReloadAfterTravel() {}

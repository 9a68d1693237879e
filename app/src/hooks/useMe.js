// The signed-in User. Undefined only while the device has no copy of Home and the server hasn't answered.
import { HOME } from '../services/cache';
import { useServerData } from './useServerData';

const selectMe = (home) => home.me;

export const useMe = () => useServerData(HOME, { select: selectMe, retryOnMount: false }).data;

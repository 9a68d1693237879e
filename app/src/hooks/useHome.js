// Everything that Home shows, from one request.
import { HOME } from '../services/cache';
import { useServerData } from './useServerData';

export const useHome = () => useServerData(HOME);

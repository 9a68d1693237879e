// Whether the device has a network.
import { useConnection } from '../services/connection';

export const useOnline = () => useConnection((connection) => connection.online);

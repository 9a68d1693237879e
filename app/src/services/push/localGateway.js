// The PushGateway that needs no vendor: its token is made up, and its only messages are the tests fired here.
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { api } from '../http';
import { personalStorage } from '../personalStorage';

const handlers = new Set();
let isRegistered = false;

export const localGateway = {
  async register(userId) {
    isRegistered = false;
    const token = (await personalStorage.get('pushToken')) ?? `local:${userId}:${randomUUID()}`;
    await personalStorage.set('pushToken', token);
    await api.post('/push-tokens', { token, platform: Platform.OS });
    isRegistered = true;
  },

  onMessage(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
};

// Says whether the message was delivered: as with a real service, only a registered device gets one.
export function fireTestMessage(message) {
  if (isRegistered) handlers.forEach((handler) => handler(message));
  return isRegistered;
}

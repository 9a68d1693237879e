// Where the server is: on a phone, a build setting.
import Constants from 'expo-constants';

export const serverUrl = () => Constants.expoConfig.extra.serverUrl.replace(/\/+$/, '');

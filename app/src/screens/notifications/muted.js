// The topics that the person has turned off on this device.
import { personalStorage } from '../../services/personalStorage';

export const readMuted = async () => (await personalStorage.get('mutedTopics')) ?? [];

export const saveMuted = (topics) => personalStorage.set('mutedTopics', topics);

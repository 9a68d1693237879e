// Stands in for expo-haptics. `felt` lists what the phone's owner would have felt.
export const ImpactFeedbackStyle = { Light: 'light', Medium: 'medium', Heavy: 'heavy' };
export const NotificationFeedbackType = { Success: 'success', Warning: 'warning', Error: 'error' };

export const felt = [];

export const resetFake = () => felt.splice(0);

const feel = async (kind) => void felt.push(kind);

export { feel as impactAsync, feel as notificationAsync };

// Stands in for expo-sharing, keeping what was handed to the share sheet.
export const shared = [];

export const resetFake = () => shared.splice(0);

export async function shareAsync(uri, options) {
  if (!uri.startsWith('file://')) throw new Error('Only local file URLs are supported');
  shared.push({ uri, ...options });
}

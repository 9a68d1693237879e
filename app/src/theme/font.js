// On phones expo-font's config plugin builds the font into the app, so there is nothing to load.
export function loadFont() {}

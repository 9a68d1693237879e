// TO FILL (health)
export const resolveOverlaps = async (context, changed) => changed;

// TO FILL (boards)
export const settleChallenges = async () => [];

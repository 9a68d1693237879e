// TO FILL (challenges)
export default function ChallengeEffects() {
  return null;
}

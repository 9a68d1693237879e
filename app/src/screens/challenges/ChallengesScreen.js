// TO FILL (challenges)
export default function ChallengesScreen() {
  return null;
}

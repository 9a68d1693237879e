// TO FILL (challenges)
export default function ActiveChallenges() {
  return null;
}

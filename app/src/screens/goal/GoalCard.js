// TO FILL (rewards)
export default function GoalCard() {
  return null;
}

// TO FILL (reflect)
export default function QuestionCard() {
  return null;
}

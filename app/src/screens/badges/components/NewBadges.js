// TO FILL (rewards)
export default function NewBadges() {
  return null;
}

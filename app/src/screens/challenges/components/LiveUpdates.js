// TO FILL (challenges)
export default function LiveUpdates() {
  return null;
}

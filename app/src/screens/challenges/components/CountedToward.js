// TO FILL (challenges)
export default function CountedToward() {
  return null;
}

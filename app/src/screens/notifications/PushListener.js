// TO FILL (rewards)
export default function PushListener() {
  return null;
}

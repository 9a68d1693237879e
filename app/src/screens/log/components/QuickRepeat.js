// TO FILL (logging)
export default function QuickRepeat() {
  return null;
}

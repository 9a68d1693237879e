// TO FILL (logging)
export default function HistoryScreen() {
  return null;
}

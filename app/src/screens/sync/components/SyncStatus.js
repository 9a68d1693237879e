// TO FILL (offline)
export default function SyncStatus() {
  return null;
}

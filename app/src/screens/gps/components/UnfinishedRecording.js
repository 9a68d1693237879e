// TO FILL (outdoors)
export default function UnfinishedRecording() {
  return null;
}

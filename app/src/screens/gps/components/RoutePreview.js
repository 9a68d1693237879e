// TO FILL (outdoors)
export default function RoutePreview() {
  return null;
}

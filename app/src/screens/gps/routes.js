// TO FILL (outdoors)
export default [];

// TO FILL (offline)
export default [];

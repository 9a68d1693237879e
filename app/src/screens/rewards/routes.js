// TO FILL (rewards)
export default [];

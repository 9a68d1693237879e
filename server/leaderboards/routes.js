// TO FILL (boards)
export default [];

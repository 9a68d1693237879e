// TO FILL (health)
export default [];

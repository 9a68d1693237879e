// TO FILL (challenges)
export default [];
